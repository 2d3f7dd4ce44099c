import type { CalendarDate, RecognitionOptions } from '@tickover/domain';

import { useServices } from '@/hooks/use-services';
import { useGroups, useToday } from '@/hooks/use-stores';

/** `defaultDate` is the date of a new task. Without it the task exists, and the result is null. */
export function useRecognitionOptions(
  defaultDate: CalendarDate | undefined,
): RecognitionOptions | null {
  const services = useServices();
  const groups = useGroups();
  const today = useToday();
  if (defaultDate === undefined) return null;
  return {
    today,
    startDate: defaultDate,
    locale: services.getDeviceLocale().languageTags[0],
    groupNames: groups.map((group) => group.name),
  };
}
