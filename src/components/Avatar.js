import { getInitials } from '@redlane/common/format/names';
import { radii } from '@redlane/common/theme';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { Text } from './Text';

/** @param {'soft' | 'solid' | 'ringed'} [props.variant] `ringed` sits on the red header. */
export function Avatar({ name, size = 40, variant = 'soft' }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.avatar, styles[variant], { width: size, height: size }]}>
      <Text
        weight="semibold"
        color={variant === 'soft' ? 'textSecondary' : 'onSolid'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  soft: { backgroundColor: colors.fillPressed },
  solid: { backgroundColor: colors.slate },
  ringed: { backgroundColor: colors.primaryDeep, borderWidth: 2, borderColor: colors.onSolid },
}));
