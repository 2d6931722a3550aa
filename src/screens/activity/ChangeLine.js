import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';

/** One of describeEvent's `lines`: old value → new value. */
export function ChangeLine({ line: { label, previousText, text } }) {
  const { t } = useLocale();
  const spokenText = previousText
    ? t('activity.changeSummary', { label, previousText, newText: text })
    : undefined;

  return (
    <View style={styles.line}>
      <Text aria-hidden={Boolean(previousText)} variant="small" color="textTertiary" style={styles.label}>
        {label}
      </Text>
      <Text aria-label={spokenText} variant="small" weight="medium" style={styles.values}>
        {previousText && (
          <Text variant="small" color="textTertiary">
            {`${previousText} → `}
          </Text>
        )}
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  values: { flex: 2 },
});
