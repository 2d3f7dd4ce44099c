import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SIZE } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';

interface TransferLayoutProps {
  screenName: 'import' | 'backup';
  /** Without them, a blank card stands in while the screen's code loads. */
  children?: ReactNode;
}

export function TransferLayout({ screenName, children }: TransferLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollScreen
      title={t(`transfer.${screenName}.title`)}
      subtitle={t(`transfer.${screenName}.subtitle`)}
      backLabel={t('common.tabs.settings')}
      onBack={() => navigation.goBack()}
    >
      {children ?? (
        <Card role="progressbar" aria-label={t('transfer.loading')} style={styles.placeholder} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ placeholder: { height: 2 * SIZE.row + SIZE.button / 2 } });
