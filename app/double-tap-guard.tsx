import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DURATION_MS } from '@/constants/motion';

/** Briefly covers the screens after the editor closes, so a double tap on Save presses nothing there. */
export function DoubleTapGuard({ isEditorOpen }: { isEditorOpen: boolean }): ReactNode {
  const [isActive, setIsActive] = useState(false);
  if (isEditorOpen && !isActive) setIsActive(true);

  useEffect(() => {
    if (isEditorOpen || !isActive) return;
    const timer = setTimeout(() => setIsActive(false), DURATION_MS.doubleTap);
    return () => clearTimeout(timer);
  }, [isEditorOpen, isActive]);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
