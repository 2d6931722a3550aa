import { spacing } from '@redlane/common/theme';
import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';

/** "Today · Tue 12 Jan", with `aside` as a text at the right edge. */
export function SectionHeader({ title, detail, aside }) {
  return (
    <Row isSpread style={styles.header}>
      <Text role="heading" weight="semibold" style={styles.title}>
        {title}
        {Boolean(detail) && <Text color="textSecondary"> · {detail}</Text>}
      </Text>
      {Boolean(aside) && (
        <Text variant="small" color="textSecondary">
          {aside}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs }, title: { flexShrink: 1 } });
