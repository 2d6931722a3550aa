import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights, radii, spacing } from '@redlane/common/theme';
import { View } from 'react-native';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { Card, CardSection } from './Card';
import { DotRail } from './DotRail';
import { Row } from './Row';

const LINE_WIDTHS = ['72%', '56%', '64%', '40%'];

const getLineWidth = (index) => LINE_WIDTHS[index % LINE_WIDTHS.length];
const renderTimes = (count, renderItem) => Array.from({ length: count }, (_, index) => renderItem(index));

export function SkeletonBlock({ width, height = 12, style }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }, style]} />;
}

/** A screen reader announces its children as one "Loading". */
function SkeletonGroup({ gap = spacing.sm, children }) {
  const { t } = useLocale();

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={{ gap }}>
      {children}
    </View>
  );
}

function TitleAndBadge() {
  return (
    <Row isSpread>
      <SkeletonBlock width="42%" height={16} />
      <SkeletonBlock width={72} height={heights.badge} />
    </Row>
  );
}

/** The shape of a ListRow with an IconTile, or with an Avatar when `isRound`. */
function RowShape({ index, isRound }) {
  const styles = useStyles();

  return (
    <CardSection style={styles.row}>
      <SkeletonBlock width={36} height={36} style={isRound && styles.round} />
      <View style={styles.rowLines}>
        <SkeletonBlock width={getLineWidth(index)} height={14} />
        <SkeletonBlock width="40%" />
      </View>
    </CardSection>
  );
}

/** Cards with a title, a badge and `lineCount` lines. */
export function SkeletonCards({ cardCount = 5, lineCount = 2 }) {
  const styles = useStyles();

  return (
    <SkeletonGroup>
      {renderTimes(cardCount, (cardIndex) => (
        <Card key={cardIndex}>
          <CardSection style={styles.section}>
            <TitleAndBadge />
            {renderTimes(lineCount, (index) => (
              <SkeletonBlock key={index} width={getLineWidth(index)} />
            ))}
          </CardSection>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** Rows without a card of their own, for a card or a sheet. */
export function SkeletonRows({ rowCount = 3 }) {
  return (
    <SkeletonGroup gap={0}>
      {renderTimes(rowCount, (index) => (
        <RowShape key={index} index={index} />
      ))}
    </SkeletonGroup>
  );
}

/** A card with a title and rows. */
export function SkeletonRowsCard() {
  const styles = useStyles();

  return (
    <Card>
      <CardSection style={styles.section}>
        <SkeletonBlock width="42%" height={16} />
      </CardSection>
      <SkeletonRows />
    </Card>
  );
}

/** A list whose cards each hold one row. */
export function SkeletonRowCards({ cardCount = 8, isRound }) {
  return (
    <SkeletonGroup>
      {renderTimes(cardCount, (index) => (
        <Card key={index}>
          <RowShape index={index} isRound={isRound} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** Cards with a trip's times, status, two stops and vehicle. */
export function SkeletonTripCards({ cardCount = 4 }) {
  const styles = useStyles();
  const { fillPressed } = useTheme().colors;

  return (
    <SkeletonGroup>
      {renderTimes(cardCount, (index) => (
        <Card key={index}>
          <CardSection>
            <TitleAndBadge />
            <View>
              <DotRail color={fillPressed} gap={6}>
                <SkeletonBlock width={getLineWidth(index)} style={styles.stop} />
              </DotRail>
              <DotRail color={fillPressed} isLast>
                <SkeletonBlock width={getLineWidth(index + 1)} style={styles.stop} />
              </DotRail>
            </View>
          </CardSection>
          <CardSection style={styles.row}>
            <SkeletonBlock width={80} height={heights.badge} style={styles.plate} />
            <SkeletonBlock width="36%" />
          </CardSection>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** A form's labels and inputs. */
export function SkeletonFields({ fieldCount = 3 }) {
  const styles = useStyles();

  return (
    <SkeletonGroup gap={spacing.lg}>
      {renderTimes(fieldCount, (index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="28%" />
          <SkeletonBlock width="100%" height={heights.control} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { borderRadius: radii.input, backgroundColor: colors.fillPressed },
  round: { borderRadius: radii.pill },
  plate: { borderRadius: radii.plate },
  section: { gap: spacing.md, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowLines: { flex: 1, gap: spacing.sm },
  stop: { marginVertical: spacing.xs },
  field: { gap: spacing.sm },
}));
