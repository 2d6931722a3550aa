import { spacing } from '@redlane/common/theme';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CardSection } from '../../components/Card';
import { Text } from '../../components/Text';
import { UserPills } from './UserPills';

/** The top of a person's own page. */
export function UserSummary({ user }) {
  return (
    <CardSection style={styles.summary}>
      <Avatar name={user.displayName} size={56} variant="solid" />
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {user.displayName}
        </Text>
        <Text variant="small" color="textSecondary" selectable>
          {user.email}
        </Text>
        <UserPills user={user} />
      </View>
    </CardSection>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  texts: { flex: 1, gap: 2 },
});
