import type { ReactNode } from 'react';

import { SHADOWS } from '@/constants/colors';
import { RADIUS, SIZE } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';

const THUMB_MARGIN = (SIZE.switchHeight - SIZE.switchThumb) / 2;
const THUMB_TRAVEL = SIZE.switchWidth - SIZE.switchHeight;

/** Only shows the state: the row that contains it handles presses and accessibility. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const transitionDuration = `${useReducedMotion() ? 0 : DURATION_MS.fade}ms`;
  return (
    <div
      style={{
        flexShrink: 0,
        width: SIZE.switchWidth,
        height: SIZE.switchHeight,
        borderRadius: RADIUS.round,
        backgroundColor: isOn ? colors.accent : colors.switchTrack,
        transitionDuration,
      }}
    >
      <div
        style={{
          width: SIZE.switchThumb,
          height: SIZE.switchThumb,
          borderRadius: RADIUS.round,
          backgroundColor: colors.switchThumb,
          boxShadow: SHADOWS.card,
          transform: `translate(${THUMB_MARGIN + (isOn ? THUMB_TRAVEL : 0)}px, ${THUMB_MARGIN}px)`,
          transitionDuration,
        }}
      />
    </div>
  );
}
