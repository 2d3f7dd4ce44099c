import type { CalendarDate } from '@tickover/domain';

export interface DatePickerRequest {
  title: string;
  date: CalendarDate;
}

export interface TimePickerRequest {
  title: string;
  /** `HH:mm`. */
  time: string;
}

/** Each function resolves to null when the user dismisses the picker. */
export interface Pickers {
  /** Resolves to a date within the due date limits. */
  pickDate(request: DatePickerRequest): Promise<CalendarDate | null>;
  pickTime(request: TimePickerRequest): Promise<string | null>;
}
