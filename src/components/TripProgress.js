import { capitalizeText } from '@redlane/common/format/names';
import { describeTripProgress } from '@redlane/common/format/tripProgress';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii, spacing } from '@redlane/common/theme';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { Row } from './Row';
import { Text } from './Text';

/**
 * The bar of a trip in progress, above its distance left and arrival. Nothing until the trip has a position.
 * A screen that lays out describeTripProgress's texts itself passes `isBarOnly`.
 */
export function TripProgress({ reservation, isBarOnly }) {
  const locale = useLocale();
  const styles = useStyles();
  if (!reservation.progress) return null;

  const { arrival, distance } = describeTripProgress(locale, reservation.progress);
  const percentDone = Math.round(reservation.progress.fractionDone * 100);

  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={locale.t('tripProgress.label')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentDone}
        style={styles.bar}
      >
        <View style={[styles.fill, { width: `${percentDone}%` }]} />
      </View>
      {!isBarOnly && (
        <Row isSpread style={styles.texts}>
          <Text variant="small" color="textTertiary" isTabular>
            {capitalizeText(distance)}
          </Text>
          <Text variant="small" weight="semibold" tone="info" isTabular>
            {arrival}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: 6, paddingVertical: 2 },
  bar: { height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.fillPressed },
  fill: { minWidth: spacing.sm, height: '100%', borderRadius: radii.pill, backgroundColor: colors.track },
  texts: { flexWrap: 'wrap' },
}));
