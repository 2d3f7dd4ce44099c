import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { RADIUS } from '@/constants/layout';

const ICONS = {
  notFound: 'search-outline',
  offline: 'cloud-offline-outline',
  failed: 'map-outline',
} as const;

interface MapNoticeProps {
  status: keyof typeof ICONS;
  onRetry(): void;
}

/** Says why there is no map, in the map's place. */
export function MapNotice({ status, onRetry }: MapNoticeProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`map.${status}.title`);
  useAnnouncement(title);

  return (
    <ScrollView role="alert" contentContainerStyle={styles.content}>
      <EmptyState icon={ICONS[status]} title={title} message={t(`map.${status}.message`)}>
        {status !== 'notFound' && (
          <Button variant="text" label={t('common.tryAgain')} onPress={onRetry} />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: RADIUS.sheet },
});
