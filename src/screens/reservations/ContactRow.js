import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CardSection } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { usePhoneCall } from '../../hooks/usePhoneCall';

/** The driver or the requester, with a call button. The children go under the name. */
export function ContactRow({ contact: { id, displayName, phone }, children }) {
  const { t } = useLocale();
  const callPhone = usePhoneCall();
  const { user } = useAccount();

  return (
    <CardSection style={styles.row}>
      <Avatar name={displayName} />
      <View style={styles.texts}>
        <Text weight="semibold">{displayName}</Text>
        {children}
      </View>
      {Boolean(phone) && id !== user.id && (
        <IconButton
          variant="filled"
          icon={Phone}
          label={t('reservationDetail.call', { name: displayName })}
          onPress={() => callPhone(phone)}
        />
      )}
    </CardSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
