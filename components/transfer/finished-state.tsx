import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';

interface FinishedStateProps {
  title: string;
  message: string;
  /** Actions below "View list". */
  children?: ReactNode;
}

export function FinishedState({ title, message, children }: FinishedStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useAnnouncement(title);
  return (
    <Card role="status">
      <EmptyState icon="checkmark" title={title} message={message}>
        <Button
          isRound
          label={t('transfer.viewList')}
          onPress={() => navigation.navigate('List')}
        />
        {children}
      </EmptyState>
    </Card>
  );
}
