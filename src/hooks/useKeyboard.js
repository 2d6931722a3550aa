import { spacing } from '@redlane/common/theme';
import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((name) =>
    Keyboard.addListener(name, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible() {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

/** A `keyboardVerticalOffset` that lets the keyboard cover the padding that a footer keeps for the home bar. */
export function useKeyboardOffset(headerHeight = 0) {
  return headerHeight - Math.max(useSafeAreaInsets().bottom - spacing.md, 0);
}
