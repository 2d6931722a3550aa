import { describeAbsencePeriod } from '@redlane/common/format/absences';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDeleteAbsence } from '@redlane/common/queries/absences';
import { spacing } from '@redlane/common/theme';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card, CardSection } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

export function AbsenceCard({ absence }) {
  const locale = useLocale();
  const { t, getDate } = locale;
  const { dialogs } = useDevice();
  const { showSuccess, showError } = useToast();
  const deleteMutation = useDeleteAbsence();
  const { id, driverName: name, fromDate, toDate } = absence;
  const period = describeAbsencePeriod(locale, absence);
  const isCurrent = fromDate <= getDate() && getDate() <= toDate;

  async function confirmDeletion() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('absences.deleteTitle'),
      message: t('absences.deleteMessage', { name, period }),
      confirmLabel: t('actions.delete'),
      cancelLabel: t('actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed)
      await deleteMutation.mutateAsync(id).then(() => showSuccess(t('absences.deleted')), showError);
  }

  return (
    <Card>
      <CardSection style={styles.row}>
        <Avatar name={name} />
        <View accessible style={styles.texts}>
          <Row>
            <Text weight="semibold" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            {isCurrent && <Badge tone="warning" label={t('time.today')} />}
          </Row>
          <Text variant="small" color="textTertiary">
            {period}
          </Text>
        </View>
        <IconButton
          icon={Trash}
          label={t('absences.delete', { name })}
          color="textSecondary"
          isDisabled={deleteMutation.isPending}
          onPress={confirmDeletion}
        />
      </CardSection>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.xs },
  texts: { flex: 1, gap: 2 },
  name: { flexShrink: 1 },
});
