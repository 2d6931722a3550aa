import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { Keyboard, View } from 'react-native';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useInputFrameStyle } from './Field';

/** Looks like an input and opens a picker. `emphasis` is a bold text after the value, such as a time. */
export function PickerButton({
  label,
  text,
  emphasis,
  placeholder,
  icon: Icon = ChevronDown,
  isInvalid,
  isDisabled,
  onPress,
  onClear,
}) {
  const { t } = useLocale();
  const styles = useStyles();
  const { colors } = useTheme();
  const frameStyle = useInputFrameStyle({ isInvalid, isDisabled });
  const isClearable = Boolean(text && onClear);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={frameStyle}>
      <Touchable
        aria-label={label}
        aria-valuetext={[text, emphasis].filter(Boolean).join(' ')}
        disabled={isDisabled}
        onPress={openPicker}
        style={styles.button}
      >
        <Text variant="control" color={text ? 'text' : 'textTertiary'} numberOfLines={1} style={styles.text}>
          {text || placeholder || t('form.choose')}
        </Text>
        {emphasis && (
          <Text variant="control" weight="semibold" isTabular>
            {emphasis}
          </Text>
        )}
        {!emphasis && !isClearable && <Icon size={18} color={colors.textTertiary} />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon={X}
          label={t('form.clearField', { label })}
          color="textTertiary"
          onPress={onClear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  button: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
  clear: { width: 40, marginLeft: -spacing.sm, marginRight: -spacing.md, marginVertical: -1 },
}));
