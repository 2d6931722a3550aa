import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii, spacing } from '@redlane/common/theme';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { Card, CardSection } from './Card';
import { Row } from './Row';

const LINE_WIDTHS = ['72%', '56%', '64%', '40%'];

export function SkeletonBlock({ width, height = 12, style }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }, style]} />;
}

/** Cards with a title, a badge and `lineCount` lines, in place of content that is loading. */
export function SkeletonCards({ cardCount = 5, lineCount = 2 }) {
  const { t } = useLocale();
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.list}>
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <CardSection style={styles.section}>
            <Row isSpread>
              <SkeletonBlock width="42%" height={16} />
              <SkeletonBlock width={72} height={20} />
            </Row>
            {LINE_WIDTHS.slice(0, lineCount).map((width) => (
              <SkeletonBlock key={width} width={width} />
            ))}
          </CardSection>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { borderRadius: radii.card, backgroundColor: colors.fillPressed },
  list: { gap: spacing.sm },
  section: { gap: spacing.md, paddingVertical: spacing.lg },
}));
