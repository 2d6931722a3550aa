import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii } from '@redlane/common/theme';
import CarFront from 'lucide-react-native/icons/car-front';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../hooks/useRuntime';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { getLabelHeight, MarkerLabel } from './MarkerLabel';

const AREA_SIZE = 34;
const SELECTED_AREA_SIZE = 52;

/** A disc in the status's colour, with an arrow when the heading is known. */
function VehicleDisc({ status, headingDegrees = null, isFaded, size }) {
  const styles = useStyles();
  const { colors, markerColors } = useTheme();
  const StatusIcon = status === 'maintenance' ? Wrench : CarFront;

  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: markerColors[status] },
        isFaded && styles.faded,
      ]}
    >
      {headingDegrees === null ? (
        <StatusIcon size={size / 2} color={colors.onSolid} strokeWidth={2.25} />
      ) : (
        <View style={{ transform: [{ rotate: `${headingDegrees}deg` }] }}>
          <Navigation2 size={size / 2} color={colors.onSolid} fill={colors.onSolid} />
        </View>
      )}
    </View>
  );
}

/**
 * Every prop is a primitive or a stable function, so that a poll renders only the markers that changed.
 * `staleNote`, such as an age, fades the marker and goes under the plate. `onPress` gets `vehicleId`.
 */
export const VehicleMarker = memo(function VehicleMarker({
  vehicleId,
  lat,
  lng,
  status,
  plate,
  headingDegrees,
  staleNote,
  isSelected,
  hasTag = true,
  onPress,
}) {
  const { MapMarker } = useDevice().map;
  const { t } = useLocale();
  const styles = useStyles();
  const { markerColors, isDark } = useTheme();
  const areaSize = isSelected ? SELECTED_AREA_SIZE : AREA_SIZE;
  const haloStyle = isSelected && { backgroundColor: `${markerColors[status]}33` };

  return (
    <MapMarker
      point={{ lat, lng }}
      label={joinDetails(plate, t(`status.${status}`), staleNote)}
      height={hasTag ? areaSize + getLabelHeight(staleNote) : areaSize}
      anchorY={areaSize / 2}
      zIndex={isSelected ? 4 : 2}
      appearanceKey={[status, plate, headingDegrees, staleNote, isSelected, hasTag, isDark].join()}
      onPress={onPress && (() => onPress(vehicleId))}
    >
      <View style={styles.marker}>
        <View style={[styles.area, { width: areaSize, height: areaSize }, haloStyle]}>
          <VehicleDisc
            status={status}
            headingDegrees={headingDegrees}
            isFaded={Boolean(staleNote)}
            size={isSelected ? 36 : 30}
          />
        </View>
        {hasTag && <MarkerLabel text={plate} detail={staleNote} isEmphasized={isSelected} />}
      </View>
    </MapMarker>
  );
});

const useStyles = createStyles(({ colors }) => ({
  marker: { alignItems: 'center' },
  area: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onSolid,
  },
  faded: { opacity: 0.5 },
}));
