import type { GeocodeResult } from '@tickover/geocoder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SHADOWS } from '@/constants/colors';
import { MAX_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { MAP_CARD_MAX_HEIGHT } from '@/constants/map';
import { useServices } from '@/hooks/use-services';
import { useShowToast } from '@/hooks/use-stores';
import { createStyleHook, useTheme } from '@/hooks/use-theme';

interface AddressCardProps {
  /** As written in the note. */
  address: string;
  location: GeocodeResult | undefined;
}

/** A matched street replaces the note's spelling, so the user sees what the pin stands for. */
function describeMatch(
  address: string,
  location: GeocodeResult | undefined,
): { title: string; town?: string } {
  if (location?.precision === 'address' || location?.precision === 'street') {
    const [title, ...townParts] = location.label.split(', ');
    return { title, town: townParts.join(', ') };
  }
  return { title: joinAddressLines(address), town: location?.label };
}

export function AddressCard({ address, location }: AddressCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useTheme();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const showToast = useShowToast();
  const { title, town } = describeMatch(address, location);

  function openInMaps(): void {
    services
      .openInMaps(joinAddressLines(address))
      .catch(() => showToast({ message: t('map.openFailed') }));
  }

  return (
    <View style={isWide ? styles.floatingCard : styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
        ]}
      >
        <AppText variant="heading" role="heading" aria-level={1}>
          {title}
        </AppText>
        {location && (
          <AppText variant="control" weight="regular" color="secondaryText">
            {t(`map.match.${location.precision}`, { town })}
          </AppText>
        )}
        <Button
          variant="tonal"
          icon="navigate-outline"
          label={t('map.openInMaps')}
          style={styles.button}
          onPress={openInMaps}
        />
        <AppText variant="metadata" color="secondaryText" isCompact style={styles.credits}>
          {t('map.credits')}
        </AppText>
      </ScrollView>
    </View>
  );
}

function joinAddressLines(address: string): string {
  return address.replace(/,?\s*\n\s*/g, ', ');
}

const useStyles = createStyleHook((colors) => ({
  card: {
    maxHeight: MAP_CARD_MAX_HEIGHT,
    // The map continues behind the round corners.
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  floatingCard: {
    position: 'absolute',
    left: SPACING.xxl,
    bottom: SPACING.xxl,
    width: MAX_WIDTH.dialog,
    maxHeight: MAP_CARD_MAX_HEIGHT,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: {
    width: '100%',
    maxWidth: MAX_WIDTH.content,
    alignSelf: 'center',
    gap: SPACING.xxs,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  button: { marginTop: SPACING.md, marginBottom: SPACING.sm },
  credits: { textAlign: 'center' },
}));
