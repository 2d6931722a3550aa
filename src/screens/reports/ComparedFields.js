import { getReportFieldLabel, markReportField } from '@redlane/common/format/reportDifferences';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/ThemeProvider';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoSources } from './usePhotoSources';

function MarkedValue({ report, otherReport, field }) {
  const locale = useLocale();
  const styles = useStyles();
  const segments = useMemo(
    () => markReportField(report, otherReport, field, locale),
    [report, otherReport, field, locale],
  );

  return (
    <Text>
      {segments.map(({ text, isMarked }, index) => (
        <Text
          key={index}
          weight={isMarked ? 'semibold' : 'regular'}
          tone={isMarked ? 'warning' : undefined}
          style={isMarked && styles.mark}
        >
          {text}
        </Text>
      ))}
    </Text>
  );
}

/** The `fields` of one copy of a report, marked where they differ from `otherReport`. */
export function ComparedFields({ reportId, report, otherReport, fields }) {
  const { t } = useLocale();
  const styles = useStyles();
  const photos = usePhotoSources(reportId, report.photoIds, report.photos);

  return fields.map((field) => (
    <View key={field} style={styles.row}>
      <Text variant="small" color="textTertiary" style={styles.label}>
        {getReportFieldLabel(t, field, report)}
      </Text>
      <View style={styles.value}>
        <MarkedValue report={report} otherReport={otherReport} field={field} />
        {field === 'photoIds' && photos.length > 0 && <PhotoGrid photos={photos} />}
      </View>
    </View>
  ));
}

const useStyles = createStyles(({ tones }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 2 },
  label: { width: '27%', paddingTop: 1 },
  value: { flex: 1, gap: spacing.sm },
  mark: { backgroundColor: tones.warning.fill },
}));
