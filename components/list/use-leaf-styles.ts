import { StyleSheet } from 'react-native';

import { SHADOWS } from '@/constants/colors';
import { createStyleHook } from '@/hooks/use-theme';

export const useLeafStyles = createStyleHook((colors) => ({
  leaf: {
    ...StyleSheet.absoluteFill,
    opacity: 0,
    transformOrigin: 'left',
    pointerEvents: 'none',
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
