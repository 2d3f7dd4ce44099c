import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickers } from '@/components/pickers/use-pickers';
import type { IconName } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { SectionRow, sectionRowStyles } from '@/components/ui/section-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFormatters } from '@/hooks/use-formatters';

interface ReminderControlsProps {
  switchLabel: string;
  switchIcon: IconName;
  isOn: boolean;
  /** `HH:mm`. */
  time: string;
  onToggle: (isOn: boolean) => void;
  onTimeChange: (time: string) => void;
}

export function ReminderControls({
  switchLabel,
  switchIcon,
  isOn,
  time,
  onToggle,
  onTimeChange,
}: ReminderControlsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { pickTime } = usePickers();

  async function editTime(): Promise<void> {
    const pickedTime = await pickTime({ title: t('settings.reminders.time'), time });
    if (pickedTime) onTimeChange(pickedTime);
  }

  return (
    <Section title={t('settings.reminders.title')}>
      <SwitchRow
        label={switchLabel}
        icon={switchIcon}
        isOn={isOn}
        onChange={onToggle}
        style={sectionRowStyles.row}
      />
      <SectionRow
        label={t('settings.reminders.time')}
        icon="time-outline"
        value={formatTime(time)}
        onPress={() => void editTime()}
      />
    </Section>
  );
}
