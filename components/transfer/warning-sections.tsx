import {
  type ImportFormat,
  type ImportWarning,
  isSkipCode,
  type WarningCode,
} from '@tickover/formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';

import { WarningGroup } from './warning-group';

interface WarningSectionsProps {
  warnings: readonly ImportWarning[];
  format: ImportFormat;
}

function groupByCode(warnings: readonly ImportWarning[]): [WarningCode, ImportWarning[]][] {
  const warningsByCode = new Map<WarningCode, ImportWarning[]>();
  for (const warning of warnings) {
    const group = warningsByCode.get(warning.code) ?? [];
    group.push(warning);
    warningsByCode.set(warning.code, group);
  }
  return [...warningsByCode];
}

/** What an import leaves out and what it changes, with one expandable row for each reason. */
export function WarningSections({ warnings, format }: WarningSectionsProps): ReactNode {
  const { t } = useTranslation();
  const groups = groupByCode(warnings);
  const hasRows = format !== 'googleTasks' && format !== 'icalendar';
  const sections = [
    {
      title: t('transfer.import.skippedTitle'),
      groups: groups.filter(([code]) => isSkipCode(code)),
    },
    {
      title: t('transfer.import.changedTitle'),
      groups: groups.filter(([code]) => !isSkipCode(code)),
    },
  ];

  return sections
    .filter((section) => section.groups.length > 0)
    .map((section) => (
      <Section key={section.title} title={section.title}>
        {section.groups.map(([code, codeWarnings]) => (
          <WarningGroup key={code} code={code} warnings={codeWarnings} hasRows={hasRows} />
        ))}
      </Section>
    ));
}
