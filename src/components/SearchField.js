import { LIMITS } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights, radii, spacing } from '@redlane/common/theme';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

/** `search` comes from useSearchText. */
export function SearchField({ search, placeholder, autoFocus, style }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { colors } = useTheme();
  const text = useStore(search.textStore);

  return (
    <View style={[styles.field, style]}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={text}
        onChangeText={search.setText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.maxNameLength}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label={t('actions.clear')}
          color="textSecondary"
          onPress={() => search.setText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    minHeight: heights.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.fill,
  },
}));
