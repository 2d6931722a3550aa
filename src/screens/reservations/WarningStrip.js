import { spacing } from '@redlane/common/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';

/** A tinted line across a card. */
export function WarningStrip({ text, tone = 'warning', icon: Icon = TriangleAlert }) {
  const { tones } = useTheme();

  return (
    <Row style={[styles.strip, { backgroundColor: tones[tone].fill }]}>
      <Icon size={14} color={tones[tone].text} />
      <Text variant="caption" weight="medium" tone={tone} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
  text: { flex: 1 },
});
