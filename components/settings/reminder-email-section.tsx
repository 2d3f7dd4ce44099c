import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useShowToast, useStores } from '@/hooks/use-stores';
import type { ProfileChanges } from '@/services/sync/profile-changes';

import { ReminderControls } from './reminder-controls';

/** The reminders of web storage. They belong to the account, so every device shows the same. */
export function ReminderEmailSection(): ReactNode {
  const { t } = useTranslation();
  const { accountStore } = useStores();
  const profile = useStore(accountStore, (state) => state.profile);
  const showToast = useShowToast();

  async function saveProfile(changes: ProfileChanges): Promise<void> {
    const isSaved = await accountStore.getState().updateProfile(changes);
    if (!isSaved) showToast({ message: t('common.errors.notSaved') });
  }

  if (!profile) return null;
  return (
    <ReminderControls
      switchLabel={t('settings.reminders.email')}
      switchIcon="mail-outline"
      isOn={profile.remindersOn}
      time={profile.reminderTime}
      onToggle={(remindersOn) => void saveProfile({ remindersOn })}
      onTimeChange={(reminderTime) => void saveProfile({ reminderTime })}
    />
  );
}
