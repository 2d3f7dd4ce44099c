import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { FormattersContext } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-stores';
import { createFormatters } from '@/utils/formatters';

import { configureDocument } from './platform-document';

export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const { appLifecycle, getDeviceLocale } = useServices();
  // The clock format is changed outside the app, so it is read again on each foreground.
  const uses24HourClock = useSyncExternalStore(
    appLifecycle.subscribe,
    () => getDeviceLocale().uses24HourClock,
  );
  const formatters = createFormatters({ t, language: i18n.language, today, uses24HourClock });
  useEffect(() => configureDocument(i18n.language), [i18n.language]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
