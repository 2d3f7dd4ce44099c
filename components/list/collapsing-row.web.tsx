import type { ReactNode } from 'react';

import { animateView } from '@/components/ui/animate-view.web';
import { DURATION_MS } from '@/constants/motion';

function collapseElement(element: HTMLElement | null): void {
  animateView(
    element,
    { height: [`${element?.offsetHeight}px`, '0'] },
    {
      delay: DURATION_MS.checkbox,
      duration: DURATION_MS.rowCollapse,
      easing: 'ease-in-out',
      fill: 'forwards',
    },
  );
}

/** Shows its children for the checkbox animation, then collapses to no height. */
export function CollapsingRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <div ref={collapseElement} aria-hidden inert style={{ overflow: 'hidden' }}>
      {children}
    </div>
  );
}
