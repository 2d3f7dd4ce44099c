import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height of the window that the keyboard covers, or 0 while it is hidden. */
export function useKeyboardInset(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() => Keyboard.metrics()?.height ?? 0);
  const isAndroid = Platform.OS === 'android';

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(isAndroid ? 'keyboardDidShow' : 'keyboardWillShow', (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(isAndroid ? 'keyboardDidHide' : 'keyboardWillHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isAndroid]);

  // Android reports the height above the navigation bar, and the window extends behind that bar.
  return isAndroid && height > 0 ? height + insets.bottom : height;
}
