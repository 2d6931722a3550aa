import { getUserBadgeStatus } from '@redlane/common/format/users';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { StatusBadge } from '../../components/Badge';
import { Card, CardSection } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { UserPills } from './UserPills';

export const UserCard = memo(function UserCard({ user, isSelf, onPress }) {
  const { t } = useLocale();

  return (
    <Card>
      <CardSection onPress={() => onPress(user)} style={styles.section}>
        <Avatar name={user.displayName} size={44} variant={user.status === 'active' ? 'solid' : 'soft'} />
        <View style={styles.grow}>
          <Row>
            <Text variant="heading" numberOfLines={1} style={styles.grow}>
              {user.displayName}
              {isSelf && <Text color="textTertiary"> · {t('user.you')}</Text>}
            </Text>
            {user.status !== 'active' && <StatusBadge status={getUserBadgeStatus(user)} />}
          </Row>
          <Text variant="small" color="textTertiary" numberOfLines={1}>
            {user.email}
          </Text>
          <UserPills user={user} />
        </View>
      </CardSection>
    </Card>
  );
});

const styles = StyleSheet.create({
  section: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
});
