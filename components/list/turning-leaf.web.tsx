import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { animateView } from '@/components/ui/animate-view.web';
import { RuledLines } from '@/components/ui/ruled-lines';
import { PAGE_TURN } from '@/constants/list';
import { DURATION_MS } from '@/constants/motion';

import { useLeafStyles } from './use-leaf-styles';

const [FLAT, TURNED] = [0, -PAGE_TURN.angleDegrees].map(
  (angle) => `perspective(${PAGE_TURN.perspective}px) rotateY(${angle}deg)`,
);

/** An empty leaf that turns about the left edge of its parent when `pageIndex` changes. */
export function TurningLeaf({ pageIndex }: { pageIndex: number }): ReactNode {
  const styles = useLeafStyles();
  const leafRef = useRef<View>(null);
  const previousPageIndex = useRef(pageIndex);

  useEffect(() => {
    if (pageIndex === previousPageIndex.current) return;
    const transform = pageIndex > previousPageIndex.current ? [FLAT, TURNED] : [TURNED, FLAT];
    previousPageIndex.current = pageIndex;
    animateView(
      leafRef.current,
      { transform, opacity: [1, 1, 0] },
      { duration: DURATION_MS.pageTurn, easing: 'ease-out' },
    );
  }, [pageIndex]);

  return (
    <View ref={leafRef} style={styles.leaf}>
      <RuledLines />
    </View>
  );
}
