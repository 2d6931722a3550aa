import { Paper, Text } from '@mantine/core';
import { getNoonOfDate } from '@redlane/common/format/calendar';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { memo } from 'react';
import { useNavigate } from 'react-router';
import {
  Bar,
  BarChart,
  CartesianGrid,
  LabelList,
  ResponsiveContainer,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import classes from '../../components/chart.module.css';

const WEEKEND_ISO_DAYS = ['6', '7'];
const MAX_LABELLED_DAY_COUNT = 14;
const AXIS_TEXT = { fill: 'var(--color-text-tertiary)' };
const TODAY_TEXT = { fill: 'var(--color-text)', fontWeight: 700 };

function describeDay({ formatInstant, timeZone }, { date, count }, isToday) {
  const noon = getNoonOfDate(date, timeZone);
  const pastFill = WEEKEND_ISO_DAYS.includes(formatInstant(noon, 'i'))
    ? '--chart-weekend-bar'
    : '--chart-bar';
  return {
    date,
    count,
    isToday,
    todayCount: isToday ? count : null,
    weekdayLetter: formatInstant(noon, 'EEEEE'),
    dayNumber: formatInstant(noon, 'd'),
    fill: `var(${isToday ? '--color-primary' : pastFill})`,
  };
}

function DayTick({ x, y, payload, bars }) {
  const { weekdayLetter, dayNumber, isToday } = bars[payload.index];
  // Counted back from today, so that today keeps its label.
  if (bars.length > MAX_LABELLED_DAY_COUNT && (bars.length - payload.index) % 2 === 0) return null;

  return (
    <text x={x} y={y} dy={8} textAnchor="middle" {...(isToday ? TODAY_TEXT : AXIS_TEXT)}>
      {weekdayLetter}
      <tspan x={x} dy={14}>
        {dayNumber}
      </tspan>
    </text>
  );
}

function DayTooltip({ payload }) {
  const { t, formatRelativeDay } = useLocale();
  const day = payload[0]?.payload;
  if (!day) return null;

  return (
    <Paper role="status" px="sm" py="xs" shadow="md" withBorder>
      <Text c="dimmed">{formatRelativeDay(day.date)}</Text>
      <Text fw={600}>{t('overview.tripCount', { count: day.count })}</Text>
    </Paper>
  );
}

/** `days` end with today. The arrow keys read each day, and a click opens its reservations. */
export const TripsChart = memo(function TripsChart({ days }) {
  const locale = useLocale();
  const navigate = useNavigate();
  const bars = days.map((day, index) => describeDay(locale, day, index === days.length - 1));

  return (
    <ResponsiveContainer className={classes.chartArea}>
      <BarChart
        aria-label={locale.t('overview.tripsPerDay')}
        data={bars}
        margin={{ top: 24, right: 16, bottom: 8, left: 8 }}
        barCategoryGap="18%"
      >
        <CartesianGrid vertical={false} stroke="var(--color-border)" />
        <XAxis
          dataKey="date"
          interval={0}
          height={36}
          axisLine={false}
          tickLine={false}
          tick={<DayTick bars={bars} />}
        />
        <YAxis
          width="auto"
          tickCount={4}
          allowDecimals={false}
          axisLine={false}
          tickLine={false}
          tick={AXIS_TEXT}
        />
        <Tooltip cursor={{ fill: 'var(--color-fill)' }} isAnimationActive={false} content={<DayTooltip />} />
        <Bar
          dataKey="count"
          radius={3}
          cursor="pointer"
          isAnimationActive={false}
          onClick={({ payload }) => navigate(`/reservations?date=${payload.date}`)}
        >
          <LabelList dataKey="todayCount" position="top" fontSize={12} {...TODAY_TEXT} />
        </Bar>
      </BarChart>
    </ResponsiveContainer>
  );
});
