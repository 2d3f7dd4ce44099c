import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getLocalDate, MAX_DUE_DATE, MIN_DUE_DATE, parseCalendarDate } from '@tickover/domain';
import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DialogActions } from '@/components/ui/dialog-actions';
import { useShowDialog } from '@/components/ui/dialog-provider';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { parseTimeOfDay } from '@/utils/formatters';

import type { Pickers } from './pickers';

interface PickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

interface InlinePickerProps {
  options: PickerOptions;
  onClose: (value: Date | null) => void;
}

/** iOS has no picker dialog of its own, so its picker is shown inside the app's. */
function InlinePicker({ options, onClose }: InlinePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const { formatDate } = useFormatters();
  const [value, setValue] = useState(options.value);
  const [deviceLanguageTag] = useServices().getDeviceLocale().languageTags;
  // With no `locale`, the picker follows the device's region, first weekday and clock format.
  const isDeviceLanguage = deviceLanguageTag.split('-')[0] === i18n.language;
  const isDatePicker = options.mode === 'date';

  return (
    <>
      {isDatePicker && (
        <AppText weight="semibold" color="accentText">
          {formatDate(getLocalDate(value), 'weekdayDateYear')}
        </AppText>
      )}
      <DateTimePicker
        {...options}
        value={value}
        display={isDatePicker ? 'inline' : 'spinner'}
        locale={isDeviceLanguage ? undefined : i18n.language}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        style={styles.picker}
      />
      <DialogActions
        confirmLabel={t('common.ok')}
        onConfirm={() => onClose(value)}
        onCancel={() => onClose(null)}
      />
    </>
  );
}

function openAndroidPicker(options: PickerOptions): Promise<Date | null> {
  return new Promise((resolve) =>
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
    }),
  );
}

export function usePickers(): Pickers {
  const showDialog = useShowDialog();

  function openPicker(title: string, options: PickerOptions): Promise<Date | null> {
    return Platform.OS === 'android'
      ? openAndroidPicker(options)
      : showDialog<Date>(title, (close) => <InlinePicker options={options} onClose={close} />);
  }

  return {
    async pickDate({ title, date }) {
      const value = await openPicker(title, {
        mode: 'date',
        value: parseCalendarDate(date),
        minimumDate: parseCalendarDate(MIN_DUE_DATE),
        maximumDate: parseCalendarDate(MAX_DUE_DATE),
      });
      return value && getLocalDate(value);
    },
    async pickTime({ title, time }) {
      const value = await openPicker(title, { mode: 'time', value: parseTimeOfDay(time) });
      return value && format(value, 'HH:mm');
    },
  };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', marginHorizontal: -SPACING.xl },
});
