import { radii, spacing } from '@redlane/common/theme';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';

/** One step of a route or a timeline: a dot beside `children`, joined to the next step unless `isLast`. */
export function DotRail({ color, isHollow, isLast, gap = spacing.xs, children }) {
  const styles = useStyles();

  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.dot, { borderColor: color }, !isHollow && { backgroundColor: color }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && { paddingBottom: gap }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: radii.pill, borderWidth: 2 },
  line: { flex: 1, width: 2, marginTop: 3, marginBottom: -2, backgroundColor: colors.inputBorder },
  content: { flex: 1 },
}));
