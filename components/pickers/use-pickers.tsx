import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type CalendarDate, getLocalDate, MAX_DUE_DATE, MIN_DUE_DATE } from '@tickover/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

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
      <View style={styles.fullWidth}>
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
      </View>
      <DialogActions
        confirmLabel={t('common.ok')}
        onConfirm={() => onClose(value)}
        onCancel={() => onClose(null)}
      />
    </>
  );
}

/**
 * Hermes applies the zone's present standard offset to every year, and the native pickers apply the
 * offset of that year. At noon, both read the same date.
 */
function getNoon(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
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
        value: getNoon(date),
        minimumDate: getNoon(MIN_DUE_DATE),
        maximumDate: getNoon(MAX_DUE_DATE),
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
  fullWidth: { marginHorizontal: -SPACING.xl },
  // The library sets a width that exceeds the dialog's in a window 320 points wide.
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
