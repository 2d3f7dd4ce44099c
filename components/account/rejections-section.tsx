import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { SectionRow } from '@/components/ui/section-row';
import type { Rejection } from '@/services/sync/queue-pusher';

import { useAccount } from './use-account';

const MAX_LISTED_COUNT = 10;

function getRowName(t: TFunction, { kind, row }: Rejection): string {
  if (kind === 'profile') return t('account.details.rejectedProfile');
  if (row.deleted) return t('account.details.rejectedDeletion');
  return 'name' in row ? row.name : row.description;
}

/** Lists the rows that the server refused. Renders nothing when there is none. */
export function RejectionsSection(): ReactNode {
  const { t } = useTranslation();
  const rejections = useAccount((state) => state.sync.rejections);
  if (rejections.length === 0) return null;

  const unlistedCount = rejections.length - MAX_LISTED_COUNT;
  return (
    <Section
      title={t('account.details.rejectedTitle')}
      footer={t('account.details.rejectedFooter')}
    >
      {rejections.slice(0, MAX_LISTED_COUNT).map((rejection, index) => (
        <SectionRow
          key={index}
          leading={<Icon name="alert-circle-outline" color="overdueText" />}
          label={getRowName(t, rejection)}
          value={t(
            `account.details.${rejection.reason === 'limit' ? 'rejectedLimit' : 'rejectedInvalid'}`,
          )}
        />
      ))}
      {unlistedCount > 0 && (
        <SectionRow label={t('account.details.rejectedMore', { count: unlistedCount })} />
      )}
    </Section>
  );
}
