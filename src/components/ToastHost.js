import { radii, spacing } from '@redlane/common/theme';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStyles } from '../theme/ThemeProvider';
import { IconTile } from './IconTile';
import { Text } from './Text';

// Below the header, so that a toast never covers the back button.
const HEADER_CLEARANCE = 64;

function ToastCard({ icon, tone, text1: message, text2: detail }) {
  const styles = useStyles();

  return (
    <View style={styles.toast}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text weight="semibold" color="onSolid">
          {message}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" color="onSolidSecondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const TOAST_RENDERERS = {
  success: (toast) => <ToastCard {...toast} icon={CircleCheck} tone="success" />,
  warning: (toast) => <ToastCard {...toast} icon={TriangleAlert} tone="warning" />,
};

/** Draws what useToast shows. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + HEADER_CLEARANCE} />;
}

const useStyles = createStyles(({ colors, shadow }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.card,
    // Home's tiles and the offline banner have the same fill.
    borderWidth: 1,
    borderColor: colors.textTertiary,
    backgroundColor: colors.slate,
    boxShadow: shadow,
  },
  texts: { flex: 1 },
}));
