import { View } from 'react-native';
import { createStyles } from '../../theme/ThemeProvider';
import { Text } from '../Text';

const LINE_HEIGHT = 13;
const VERTICAL_PADDING = 4;

export function getLabelHeight(detail) {
  return LINE_HEIGHT * (detail ? 2 : 1) + 2 * VERTICAL_PADDING;
}

/** The tag under a marker. It ignores the system's text size, because a marker's height is fixed. */
export function MarkerLabel({ text, detail, isEmphasized }) {
  const styles = useStyles();
  const textProps = { variant: 'caption', allowFontScaling: false, numberOfLines: 1, style: styles.text };

  return (
    <View style={[styles.label, { height: getLabelHeight(detail) }, isEmphasized && styles.emphasized]}>
      <Text {...textProps} weight="bold" color={isEmphasized ? 'onSolid' : 'text'}>
        {text}
      </Text>
      {Boolean(detail) && (
        <Text {...textProps} color={isEmphasized ? 'onSolidSecondary' : 'textSecondary'}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  label: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  emphasized: {
    borderColor: colors.transparent,
    backgroundColor: isDark ? colors.slateRaised : colors.slate,
  },
  text: { fontSize: 11, lineHeight: LINE_HEIGHT },
}));
