import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FormattersContext } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-stores';
import { createFormatters } from '@/utils/formatters';

import { configureDocument } from './platform-document';

export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const formatters = createFormatters(t, i18n.language, today);
  useEffect(() => configureDocument(i18n.language), [i18n.language]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
