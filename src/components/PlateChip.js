import { heights, radii, spacing } from '@redlane/common/theme';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { Text } from './Text';

export function PlateChip({ plate, isMuted }) {
  const styles = useStyles();

  return (
    <View style={[styles.chip, isMuted && styles.mutedChip]}>
      <View style={[styles.band, isMuted && styles.mutedBand]} />
      <Text
        variant="caption"
        weight="bold"
        color={isMuted ? 'textSecondary' : 'text'}
        isTabular
        numberOfLines={1}
        style={styles.plate}
      >
        {plate}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, markerColors }) => ({
  chip: {
    minHeight: heights.badge,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.plate,
    borderWidth: 1,
    borderColor: markerColors.retired,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  mutedChip: { borderColor: colors.inputBorder, backgroundColor: colors.fill },
  band: { width: 5, alignSelf: 'stretch', backgroundColor: colors.textSecondary },
  mutedBand: { backgroundColor: markerColors.retired },
  plate: { paddingHorizontal: spacing.sm, letterSpacing: 0.3 },
}));
