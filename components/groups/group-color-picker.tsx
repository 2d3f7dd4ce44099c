import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Touchable } from '@/components/ui/touchable';
import { BORDER, RADIUS, SPACING } from '@/constants/layout';
import { GROUP_COLOR_NAMES, SWATCH_CELL_WIDTH } from '@/constants/settings';
import { createStyleHook } from '@/hooks/use-theme';

import { ColorSwatch } from './color-swatch';

interface GroupColorPickerProps {
  /** The accessible name of the palette. */
  label: string;
  selectedIndex: number;
  onClose: (colorIndex: number | null) => void;
}

/** The content of the colour dialog. */
export function GroupColorPicker({
  label,
  selectedIndex,
  onClose,
}: GroupColorPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View role="radiogroup" aria-label={label} style={styles.palette}>
        {GROUP_COLOR_NAMES.map((colorName, colorIndex) => (
          <Touchable
            key={colorName}
            role="radio"
            aria-label={t(`settings.groups.colors.${colorName}`)}
            aria-checked={colorIndex === selectedIndex}
            onPress={() => onClose(colorIndex)}
            style={styles.cell}
          >
            <View style={[styles.ring, colorIndex === selectedIndex && styles.selectedRing]}>
              <ColorSwatch colorIndex={colorIndex} size="picker" />
            </View>
          </Touchable>
        ))}
      </View>
      <Button variant="tonal" label={t('common.cancel')} onPress={() => onClose(null)} />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  palette: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: SWATCH_CELL_WIDTH,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  ring: {
    padding: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: BORDER.thick,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.text },
}));
