import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** For a screen with horizontal gestures: by default, iOS 26 goes back on a swipe from anywhere. */
export const EDGE_SWIPE_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };
