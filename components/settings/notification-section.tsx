import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { useServices } from '@/hooks/use-services';
import { useSetting, useShowToast, useStores, useUpdateSettings } from '@/hooks/use-stores';

import { ReminderControls } from './reminder-controls';

/** The reminders of device storage. */
export function NotificationSection(): ReactNode {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { permission, hasScheduleError, refreshNotifications, setRemindersOn } = useStore(
    useStores().reminderStore,
  );
  const remindersOn = useSetting('remindersOn');
  const reminderTime = useSetting('reminderTime');
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();

  function openSystemSettings(): void {
    notifier
      .openSystemSettings()
      .catch(() => showToast({ message: t('settings.reminders.systemSettingsFailed') }));
  }

  return (
    <>
      <ReminderControls
        switchLabel={t('settings.reminders.notify')}
        switchIcon="notifications-outline"
        isOn={remindersOn && permission === 'granted'}
        time={reminderTime}
        onToggle={(isOn) => void setRemindersOn(isOn)}
        onTimeChange={(time) => void updateSettings({ reminderTime: time })}
      />
      {permission === 'denied' && (
        <Banner
          tone="info"
          icon="notifications-off-outline"
          message={t('settings.reminders.denied')}
          action={{
            label: t('settings.reminders.openSystemSettings'),
            onPress: openSystemSettings,
          }}
        />
      )}
      {hasScheduleError && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t('settings.reminders.scheduleFailed')}
          action={{ label: t('common.tryAgain'), onPress: () => void refreshNotifications() }}
        />
      )}
    </>
  );
}
