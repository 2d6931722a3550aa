import { radii } from '@redlane/common/theme';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { createStyles, useTheme } from '../theme/ThemeProvider';

function Van({ colors }) {
  return (
    <>
      <Path
        d="M48 48h76c6 0 11 3 14 7l14 20 20 6c5 2 8 6 8 11v10c0 3-3 6-6 6H48c-4 0-7-3-7-7V55c0-4 3-7 7-7Z"
        fill={colors.card}
        stroke={colors.text}
        strokeWidth={2.5}
      />
      <Path d="M51 57h26v18H51zM82 57h26v18H82zM113 57h12c2 0 4 1 5 3l10 15h-27z" fill={colors.inputBorder} />
      <Path d="M42.3 88h136.4" stroke={colors.primary} strokeWidth={5} />
      {[71, 150].map((centerX) => (
        <Circle
          key={centerX}
          cx={centerX}
          cy={108}
          r={8}
          fill={colors.card}
          stroke={colors.text}
          strokeWidth={8}
        />
      ))}
    </>
  );
}

function Document({ colors }) {
  return (
    <>
      <Path
        d="M78 28h46l24 24v61c0 4-3 7-7 7H78c-4 0-7-3-7-7V35c0-4 3-7 7-7Z"
        fill={colors.card}
        stroke={colors.text}
        strokeWidth={2.5}
      />
      <Path d="M124 28v18c0 3 3 6 6 6h18" fill="none" stroke={colors.text} strokeWidth={2.5} />
      <Path d="M85 60h26" stroke={colors.primary} strokeWidth={5} strokeLinecap="round" />
      <Path
        d="M85 76h49M85 89h49M85 102h30"
        stroke={colors.inputBorder}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </>
  );
}

function Route({ colors }) {
  return (
    <>
      <Path
        d="M62 104h52a15 15 0 0 0 0-30h-14a13 13 0 0 1 0-26h8"
        fill="none"
        stroke={colors.textTertiary}
        strokeWidth={3}
        strokeDasharray="1 8"
        strokeLinecap="round"
      />
      <Circle cx={62} cy={104} r={9} fill={colors.pickup} stroke={colors.card} strokeWidth={4} />
      <Path
        d="M130 62s-17-15-17-28a17 17 0 0 1 34 0c0 13-17 28-17 28Z"
        fill={colors.destination}
        stroke={colors.card}
        strokeWidth={3}
      />
      <Circle cx={130} cy={34} r={6} fill={colors.card} />
    </>
  );
}

function People({ colors }) {
  const outline = { stroke: colors.text, strokeWidth: 2.5 };
  return (
    <>
      <Circle cx={135} cy={62} r={13} fill={colors.inputBorder} {...outline} />
      <Path d="M108 120v-12a27 25 0 0 1 54 0v12Z" fill={colors.inputBorder} {...outline} />
      <Circle cx={94} cy={52} r={17} fill={colors.card} {...outline} />
      <Path d="M59 120v-10a35 32 0 0 1 70 0v10Z" fill={colors.card} {...outline} />
      <Path d="M100 100h14" stroke={colors.primary} strokeWidth={5} strokeLinecap="round" />
    </>
  );
}

const SCENES = { van: Van, document: Document, route: Route, people: People };

/** @param {keyof SCENES} props.scene `icon` is drawn as a badge on it, and tells the state. */
export function Illustration({ scene, icon: Icon }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Scene = SCENES[scene];

  return (
    <View aria-hidden>
      <Svg width={220} height={152} viewBox="0 0 220 152">
        <Circle cx={110} cy={76} r={76} fill={colors.fillPressed} />
        <Path
          d="M3 121h10M23 121h164M197 121h20"
          stroke={colors.textTertiary}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Scene colors={colors} />
      </Svg>
      {Icon && (
        <View style={styles.badge}>
          <Icon size={16} color={colors.onSolid} strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: 14,
    right: 26,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.slate,
  },
}));
