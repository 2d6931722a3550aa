import { spacing } from '@redlane/common/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A label and its value, inside a CardSection. `tone` colours a value that needs attention. */
export function DetailRow({ label, value, tone }) {
  return (
    <View accessible style={styles.row}>
      <Text color="textTertiary" style={styles.label}>
        {label}
      </Text>
      <Text weight="medium" tone={tone} selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 2 },
  value: { flex: 3 },
});
