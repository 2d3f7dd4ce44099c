import { type CSSProperties, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import type { ModalLayerProps } from './modal-layer';

const FOCUSABLE_SELECTOR =
  ':is(button, input, textarea, [tabindex]):not([tabindex="-1"], :disabled)';
const LAYER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  // Unlike `hidden`, it cannot be scrolled when an input takes focus while the sheet slides in.
  overflow: 'clip',
  outline: 'none',
};

function isTopLayer(layer: HTMLElement | null): layer is HTMLElement {
  return [...document.querySelectorAll('[aria-modal="true"]')].at(-1) === layer;
}

function wrapFocus(layer: HTMLElement, event: KeyboardEvent): void {
  const elements = [...layer.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR)];
  if (event.shiftKey) elements.reverse();
  const { activeElement } = document;
  if (activeElement === elements.at(-1) || activeElement === layer) {
    event.preventDefault();
    elements[0].focus();
  }
}

/** Covers the page and holds the focus. Escape calls `onDismiss`. */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps): ReactNode {
  const layerRef = useRef<HTMLDivElement>(null);
  const dismissLayer = useEffectEvent(onDismiss);

  useEffect(() => {
    const layer = layerRef.current;
    if (!layer?.contains(document.activeElement)) layer?.focus({ preventScroll: true });

    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Tab' && isTopLayer(layer)) wrapFocus(layer, event);
    }

    // Dialogs close on `keyup`, so one that `keydown` had opened would close at once.
    function handleKeyUp(event: KeyboardEvent): void {
      if (event.key === 'Escape' && isTopLayer(layer)) dismissLayer();
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('keydown', handleKeyDown, options);
    window.addEventListener('keyup', handleKeyUp, options);
    return () => controller.abort();
  }, []);

  return (
    <div
      ref={layerRef}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      style={LAYER_STYLE}
    >
      {children}
    </div>
  );
}
