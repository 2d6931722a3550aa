import { spacing } from '@redlane/common/theme';
import { StyleSheet, View } from 'react-native';

/** Lays its children side by side. `isSpread` pushes the first and last to the edges. */
export function Row({ gap = spacing.sm, isSpread, style, children }) {
  return <View style={[styles.row, { gap }, isSpread && styles.spread, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
});
