import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';

/** Says what belongs here. The children are what to do next: a button, and perhaps a card of steps. */
export function EmptyState({ scene, icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <Illustration scene={scene} icon={icon} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <Text variant="control" color="textSecondary" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function NoMatchState({ scene, onClearFilters }) {
  const { t } = useLocale();

  return (
    <EmptyState
      scene={scene}
      icon={Search}
      title={t('states.noMatchTitle')}
      message={t('states.noMatchMessage')}
    >
      <Button variant="secondary" label={t('actions.clearFilters')} onPress={onClearFilters} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  summary: { alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.lg, textAlign: 'center' },
  message: { maxWidth: 320, textAlign: 'center' },
});
