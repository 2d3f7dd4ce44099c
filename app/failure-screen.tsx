import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollScreen } from '@/components/ui/scroll-screen';

interface FailureScreenProps {
  reason: 'crash' | 'unreadable' | 'newerVersion';
  onRetry: () => void;
}

export function FailureScreen({ reason, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);

  return (
    <ScrollScreen>
      <View style={styles.center}>
        <EmptyState
          icon="alert-circle-outline"
          title={t(`common.errors.${reason}Title`)}
          message={t(`common.errors.${reason}Message`)}
        >
          <Button label={t('common.tryAgain')} isRound onPress={onRetry} />
        </EmptyState>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ center: { flexGrow: 1, justifyContent: 'center' } });
