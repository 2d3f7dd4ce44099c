import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormattersContext } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-stores';
import { createFormatters } from '@/utils/formatters';

export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const formatters = createFormatters(t, i18n.language, today);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
