import Svg, { Circle, Path } from 'react-native-svg';
import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../theme/ThemeProvider';

const PIN_HEIGHT = 46;

export function PinMarker({ kind, point, label }) {
  const { MapMarker } = useDevice().map;
  const { colors } = useTheme();

  return (
    <MapMarker
      point={point}
      label={label}
      height={PIN_HEIGHT}
      anchorY={PIN_HEIGHT}
      zIndex={1}
      appearanceKey={kind}
    >
      <Svg width={36} height={PIN_HEIGHT} viewBox="0 0 36 46">
        <Path
          d="M18 44S2 30 2 18a16 16 0 0 1 32 0c0 12-16 26-16 26Z"
          fill={kind === 'pickup' ? colors.pickup : colors.destination}
          stroke={colors.onSolid}
          strokeWidth={2.5}
        />
        <Circle cx={18} cy={18} r={5.5} fill={colors.onSolid} />
      </Svg>
    </MapMarker>
  );
}
