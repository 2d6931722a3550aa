import { useInviteActions } from '@redlane/common/hooks/useInviteActions';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import MailQuestion from 'lucide-react-native/icons/mail-question-mark';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';
import { Card, CardSection } from '../../components/Card';
import { CardAction, CardActions } from '../../components/CardActions';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useDevice, useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

function InviteCode({ invite }) {
  const { t, formatDate, getDate } = useLocale();

  return (
    <CardSection style={styles.code}>
      <Text variant="title" isTabular selectable>
        {invite.code}
      </Text>
      <Text variant="small" color="textTertiary">
        {t('invite.validUntil', { date: formatDate(getDate(invite.expiresAt)) })}
      </Text>
    </CardSection>
  );
}

export function InviteCard({ user }) {
  const { t } = useLocale();
  const { organization } = useAccount();
  const { links } = useDevice();
  const { invite, busyAction, resendInvite, shareInvite } = useInviteActions(user, {
    ...useToast(),
    deliverInvite: ({ code, url }) =>
      links.shareText(t('invite.shareMessage', { organization: organization.name, code, url })),
  });
  const isDisabled = useIsOffline() || busyAction !== null;

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={MailQuestion} tone="warning" />}
        title={t(user.isInviteDeferred ? 'invite.deferredTitle' : 'invite.pendingTitle')}
        subtitle={t(user.isInviteDeferred ? 'invite.deferredMessage' : 'invite.pendingMessage')}
      />
      {invite && <InviteCode invite={invite} />}
      <CardActions>
        <CardAction
          icon={Send}
          label={t(user.isInviteDeferred ? 'userForm.submitInvite' : 'invite.resend')}
          isBusy={busyAction === 'resend'}
          isDisabled={isDisabled}
          onPress={resendInvite}
        />
        <CardAction
          icon={Share2}
          label={t('invite.share')}
          isBusy={busyAction === 'share'}
          isDisabled={isDisabled}
          onPress={shareInvite}
        />
      </CardActions>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center', gap: 2 } });
