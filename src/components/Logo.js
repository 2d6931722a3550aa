import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

/** The drawing of assets/logo.svg. */
export function Logo({ size = 44 }) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={colors.primary} />
      <Path
        d="M11 36.5V28a18 18 0 0 1 18-18h7.5a1.5 1.5 0 0 1 1.5 1.5v11a1.5 1.5 0 0 1-1.5 1.5H29a4 4 0 0 0-4 4v8.5a1.5 1.5 0 0 1-1.5 1.5h-11a1.5 1.5 0 0 1-1.5-1.5Z"
        fill={colors.onSolid}
      />
      <Path
        d="M18 34.5v-4M18.66 24.24a11 11 0 0 1 6.58-6.58M30.5 17h4"
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
