import { joinDetails } from '@redlane/common/format/names';
import { listDifferingFields } from '@redlane/common/format/reportDifferences';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import Info from 'lucide-react-native/icons/info';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { ComparedFields } from './ComparedFields';
import { ConflictCopyCard } from './ConflictCopyCard';

function ConflictSummary({ title, differenceCount }) {
  const { t } = useLocale();

  return (
    <View style={styles.summary}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary">{t('reportConflict.explanation')}</Text>
      <Row style={styles.differences}>
        <Badge tone="warning" label={t('reportConflict.differenceCount', { count: differenceCount })} />
        <Text variant="small" color="textSecondary" style={styles.shrink}>
          {t('reportConflict.othersMatch')}
        </Text>
      </Row>
    </View>
  );
}

/** Both copies of an entry in conflict, with the fields that differ. */
export function ConflictChoice({ entry: { id, edits, serverReport }, keepsPhoneCopy, onChange }) {
  const { t, formatDateTime } = useLocale();
  const { colors } = useTheme();
  const edit = edits.at(-1);
  const phoneReport = useMemo(() => ({ ...edit.values, reservation: edit.reservation }), [edit]);
  const fields = listDifferingFields(phoneReport, serverReport);

  return (
    <ScrollContent style={styles.content}>
      <ConflictSummary title={phoneReport.title} differenceCount={fields.length} />
      <ConflictCopyCard
        title={t('reportConflict.phoneCopy')}
        subtitle={joinDetails(t('reportConflict.you'), formatDateTime(edit.savedAt))}
        icon={Smartphone}
        isSelected={keepsPhoneCopy}
        onSelect={() => onChange(true)}
      >
        <ComparedFields reportId={id} report={phoneReport} otherReport={serverReport} fields={fields} />
      </ConflictCopyCard>
      <ConflictCopyCard
        title={t('reportConflict.serverCopy')}
        subtitle={joinDetails(serverReport.editorName, formatDateTime(serverReport.updatedAt))}
        icon={Monitor}
        isSelected={!keepsPhoneCopy}
        onSelect={() => onChange(false)}
      >
        <ComparedFields reportId={id} report={serverReport} otherReport={phoneReport} fields={fields} />
      </ConflictCopyCard>
      <Row>
        <Info size={16} color={colors.textSecondary} />
        <Text variant="small" color="textSecondary" style={styles.shrink}>
          {t('reportConflict.consequence')}
        </Text>
      </Row>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
  summary: { gap: spacing.xs },
  differences: { marginTop: spacing.sm },
  shrink: { flexShrink: 1 },
});
