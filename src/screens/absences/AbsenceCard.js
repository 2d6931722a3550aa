import { describeAbsencePeriod } from '@redlane/common/format/absences';
import { useAbsenceDeletion } from '@redlane/common/hooks/useDeletion';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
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
  const { deleteRecord, isDeleting } = useAbsenceDeletion(absence, {
    ...useToast(),
    requestConfirmation: useDevice().dialogs.requestConfirmation,
  });
  const { driverName: name, fromDate, toDate } = absence;
  const period = describeAbsencePeriod(locale, absence);
  const isCurrent = fromDate <= getDate() && getDate() <= toDate;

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
          isDisabled={isDeleting}
          onPress={deleteRecord}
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
