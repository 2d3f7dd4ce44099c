import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { type CalendarDate, parseCalendarDate } from '@tickover/domain';
import { Platform } from 'react-native';

import { pressControl } from './render-app';

/** Presses the button named `fieldName` and chooses `date` in the platform's date picker. */
export async function pickDate(fieldName: string | RegExp, date: CalendarDate): Promise<void> {
  const value = parseCalendarDate(date);
  const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 0 } };

  if (Platform.OS === 'android') {
    jest
      .mocked(DateTimePickerAndroid.open)
      .mockImplementationOnce(({ onValueChange }) => onValueChange?.(event, value));
    await pressControl(fieldName);
  } else {
    await pressControl(fieldName);
    fireEvent(screen.UNSAFE_getByProps({ display: 'inline' }), 'valueChange', event, value);
    await pressControl('OK');
  }
}
