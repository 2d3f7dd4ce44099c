import type { ReactNode } from 'react';

/** Not a `Pressable`, which a modal's focus trap would focus even with a negative `tabIndex`. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  return <div aria-hidden onClick={onPress} style={{ position: 'absolute', inset: 0 }} />;
}
