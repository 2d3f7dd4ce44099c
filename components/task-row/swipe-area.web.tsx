import { type PointerEvent, type ReactNode, useRef, useState } from 'react';

import { animateView } from '@/components/ui/animate-view.web';
import { DURATION_MS } from '@/constants/motion';
import { SWIPE_DISTANCE } from '@/constants/task-row';

import type { SwipeAreaProps } from './swipe-area-props';

type RowPointerEvent = PointerEvent<HTMLElement>;

export function SwipeArea({ background, onSwipe, children }: SwipeAreaProps): ReactNode {
  const origin = useRef<{ x: number; y: number } | null>(null);
  const [offset, setOffset] = useState<number | null>(null);

  function followPointer(event: RowPointerEvent): void {
    if (!origin.current || event.buttons === 0) return;
    const distance = event.clientX - origin.current.x;
    if (offset !== null || Math.abs(distance) > SWIPE_DISTANCE.activation) {
      // The capture also keeps the click at the end of the drag from reaching the row.
      event.currentTarget.setPointerCapture(event.pointerId);
      setOffset(distance);
    } else if (Math.abs(event.clientY - origin.current.y) > SWIPE_DISTANCE.failure) {
      origin.current = null;
    }
  }

  function endSwipe(event: RowPointerEvent): void {
    origin.current = null;
    if (offset === null) return;
    const keyframes = { translate: [`${offset}px`, '0'] };
    animateView(event.currentTarget, keyframes, { duration: DURATION_MS.checkbox });
    setOffset(null);
    if (event.type === 'pointerup') onSwipe(offset);
  }

  return (
    <div style={{ position: 'relative' }}>
      {offset !== null && background}
      <div
        style={{
          translate: offset ?? undefined,
          touchAction: 'pan-y pinch-zoom',
          userSelect: 'none',
        }}
        onPointerDown={(event) => (origin.current = { x: event.clientX, y: event.clientY })}
        onPointerMove={followPointer}
        onPointerUp={endSwipe}
        onPointerCancel={endSwipe}
      >
        {children}
      </div>
    </div>
  );
}
