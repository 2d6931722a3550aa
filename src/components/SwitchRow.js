import { heights, spacing } from '@redlane/common/theme';
import { Switch, View } from 'react-native';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

export function SwitchRow({ label, description, value, onChange, isDisabled }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text weight="semibold" color={isDisabled ? 'textTertiary' : 'text'}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="small" color="textTertiary">
            {description}
          </Text>
        )}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.inputBorder, true: colors.success }}
        thumbColor={colors.onSolid}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { minHeight: heights.control, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
