import { Group, Paper, Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import {
  Bar,
  CartesianGrid,
  ComposedChart,
  Line,
  ResponsiveContainer,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import classes from '../../components/chart.module.css';
import { RATIO_FIGURES, useFigureFormatters } from './useFigureFormatters';

const AXIS_PROPS = { axisLine: false, tickLine: false, tick: { fill: 'var(--color-text-tertiary)' } };
const RATIO_TICKS = [0, 0.25, 0.5, 0.75, 1];
const TICK_PATTERNS = { day: 'd MMM', week: 'd MMM', month: 'MMM yyyy' };

function BucketTooltip({ payload, series }) {
  const { t } = useLocale();
  const { formatBucket, formatFigure } = useFigureFormatters();
  const bucket = payload[0]?.payload;
  if (!bucket) return null;

  return (
    <Paper role="status" px="sm" py="xs" shadow="md" withBorder>
      <Text c="dimmed">{formatBucket(bucket)}</Text>
      {series.map(({ name }) => (
        <Group key={name} justify="space-between" wrap="nowrap">
          <Text>{t(`statistics.figures.${name}`)}</Text>
          <Text fw={600}>{formatFigure(name, bucket[name]) ?? '–'}</Text>
        </Group>
      ))}
    </Paper>
  );
}

/** Draws each `{ name, color }` of `series`: a ratio as a line, quantities as stacked bars. The arrow keys read it. */
export function BucketChart({ title, statistics: { buckets, bucketUnit }, series }) {
  const { formatCalendarDate, formatFigure } = useFigureFormatters();
  const [{ name: firstName }] = series;
  const isRatio = RATIO_FIGURES.includes(firstName);

  function renderSeries({ name, color }) {
    const props = { dataKey: name, isAnimationActive: false };
    if (!isRatio)
      return <Bar key={name} {...props} stackId="total" fill={color} radius={2} maxBarSize={48} />;
    return <Line key={name} {...props} stroke={color} strokeWidth={2} dot={{ r: 2, fill: color }} />;
  }

  return (
    <ResponsiveContainer className={classes.chartArea}>
      <ComposedChart
        aria-label={title}
        data={buckets}
        margin={{ top: 20, right: 24, bottom: 4, left: 8 }}
        barCategoryGap="16%"
      >
        <CartesianGrid vertical={false} stroke="var(--color-border)" />
        <XAxis
          {...AXIS_PROPS}
          dataKey="fromDate"
          interval="equidistantPreserveStart"
          minTickGap={20}
          tickMargin={8}
          tickFormatter={(date) => formatCalendarDate(date, TICK_PATTERNS[bucketUnit])}
        />
        <YAxis
          {...AXIS_PROPS}
          width="auto"
          niceTicks="snap125"
          allowDecimals={isRatio}
          ticks={isRatio ? RATIO_TICKS : undefined}
          domain={[0, isRatio ? 1 : 'auto']}
          tickFormatter={(value) => formatFigure(firstName, value).replaceAll(' ', '\u00a0')}
        />
        <Tooltip
          cursor={{ stroke: 'var(--color-input-border)' }}
          filterNull={false}
          isAnimationActive={false}
          content={<BucketTooltip series={series} />}
        />
        {series.map(renderSeries)}
      </ComposedChart>
    </ResponsiveContainer>
  );
}
