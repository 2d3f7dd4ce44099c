import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Section } from '@/components/ui/section';
import { SectionRow } from '@/components/ui/section-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';
import type { StorageMode } from '@/stores/settings-store';

import { useAccount } from './use-account';
import { useStorageSwitch } from './use-storage-switch';

export function StorageSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasDeviceStorage } = useServices();
  const email = useAccount((state) => state.account?.email);
  const { isSwitching, switchStorage } = useStorageSwitch();
  const idleFooter = email ? undefined : t('account.storage.deviceFooter');

  return (
    <Section
      title={t('account.storage.title')}
      footer={isSwitching ? t('account.storage.switching') : idleFooter}
    >
      {hasDeviceStorage && (
        <SegmentedControl<StorageMode>
          label={t('account.storage.title')}
          options={[
            { value: 'device', label: t('account.storage.device') },
            { value: 'web', label: t('account.storage.web') },
          ]}
          value={email ? 'web' : 'device'}
          onChange={(mode) => void switchStorage(mode)}
          style={styles.modeControl}
        />
      )}
      {email && (
        <SectionRow
          icon="person-outline"
          label={t('account.details.title')}
          value={email}
          onPress={() => navigation.navigate('Account')}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ modeControl: { margin: SPACING.md } });
