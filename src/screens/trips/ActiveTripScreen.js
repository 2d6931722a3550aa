import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights, radii, spacing } from '@redlane/common/theme';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { ReservationMap } from '../../components/map/ReservationMap';
import { QueryErrorState } from '../../components/QueryError';
import { Row } from '../../components/Row';
import { ScrollContent } from '../../components/Screen';
import { SkeletonBlock, SkeletonTripCards } from '../../components/Skeleton';
import { createStyles } from '../../theme/ThemeProvider';
import { RunningTripPanel } from './RunningTripPanel';
import { SharingPill } from './SharingPill';
import { TripSummaryPanel } from './TripSummaryPanel';
import { useActiveTrip } from './useActiveTrip';

/** The map's area above the panel. */
function TripSkeleton() {
  const styles = useStyles();

  return (
    <>
      <SkeletonBlock style={styles.mapSkeleton} />
      <SkeletonTripCards cardCount={1} />
      <SkeletonBlock height={heights.control} />
    </>
  );
}

export function ActiveTripScreen({ navigation, route }) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { query, trip, reservation, trackPoints } = useActiveTrip(route.params.reservationId);
  const [recenterCount, setRecenterCount] = useState(0);
  const isRunning = reservation?.status === 'in_progress';
  const controlsTop = insets.top + spacing.sm;
  const contentTop = controlsTop + heights.control;

  return (
    <View style={styles.screen}>
      {reservation ? (
        <>
          <ReservationMap
            reservation={reservation}
            localTrackPoints={trackPoints}
            isDriverView
            isInteractive
            recenterKey={`${recenterCount}:${isRunning}`}
            padding={{ top: contentTop, bottom: radii.sheet }}
            style={styles.map}
          />
          {isRunning ? (
            <RunningTripPanel reservation={reservation} trip={trip} query={query} />
          ) : (
            <TripSummaryPanel reservation={reservation} trip={trip} />
          )}
        </>
      ) : (
        <ScrollContent style={{ paddingTop: contentTop + spacing.md }}>
          {query.error ? <QueryErrorState query={query} /> : <TripSkeleton />}
        </ScrollContent>
      )}
      <Row isSpread style={[styles.controls, { top: controlsTop }]}>
        <IconButton
          variant="floating"
          icon={ArrowLeft}
          label={t('actions.back')}
          onPress={navigation.goBack}
        />
        {isRunning && (
          <SharingPill isShared={reservation.positionShared} hasPosition={trackPoints.length > 0} />
        )}
        {reservation && (
          <IconButton
            variant="floating"
            icon={LocateFixed}
            label={t('activeTrip.recenter')}
            onPress={() => setRecenterCount(recenterCount + 1)}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  // The map continues behind the panel's round corners.
  map: { flex: 1, marginBottom: -radii.sheet },
  mapSkeleton: { flexGrow: 1 },
  controls: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
}));
