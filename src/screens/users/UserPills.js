import { radii, spacing } from '@redlane/common/theme';
import Building2 from 'lucide-react-native/icons/building-2';
import CarFront from 'lucide-react-native/icons/car-front';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';

/** Profiles and clients are named by users, so a pill is clipped at the card's width. */
function Pill(badgeProps) {
  return (
    <View style={styles.pill}>
      <Badge {...badgeProps} />
    </View>
  );
}

export function UserPills({ user }) {
  return (
    <View style={styles.pills}>
      <Pill label={user.profileName} tone="accent" icon={user.isDriver && CarFront} />
      {user.clientName && <Pill label={user.clientName} icon={Building2} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  pill: { maxWidth: '100%', borderRadius: radii.pill, overflow: 'hidden' },
});
