import { VisuallyHidden } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CalendarDays, CalendarX, CarFront, CircleSlash, Milestone, Route, Timer, Users } from 'lucide-react';
import { Tile, TileRow } from '../../components/Tile';
import { RATIO_FIGURES, useFigureFormatters } from './useFigureFormatters';

const MIN_SHOWN_CHANGE = 0.0005;

function getFigure(statistics, name) {
  return (name === 'utilization' ? statistics?.fleet : statistics?.totals)?.[name] ?? null;
}

/** "+12%" for a quantity, "−1.5 pts" for a ratio and "+3" for a quantity that was zero. */
function ChangeNote({ name, value, previousValue }) {
  const { t, formatNumber } = useLocale();
  const { formatRatio, formatFigure } = useFigureFormatters();
  const difference = Math.abs(value - previousValue);
  const isRatio = RATIO_FIGURES.includes(name);

  function describeDifference() {
    if (isRatio) return t('statistics.change.points', { value: formatNumber(100 * difference) });
    return previousValue === 0 ? formatFigure(name, difference) : formatRatio(difference / previousValue);
  }

  const isUnchanged = difference <= MIN_SHOWN_CHANGE * (isRatio ? 1 : previousValue);
  const sign = value > previousValue ? '+' : '−';
  return (
    <>
      {isUnchanged ? t('statistics.change.none') : `${sign}${describeDifference()}`}
      <VisuallyHidden> {t('statistics.change.description')}</VisuallyHidden>
    </>
  );
}

/** Without `previousStatistics`, the tiles show no change. */
export function StatisticsTiles({ query, previousStatistics }) {
  const { t } = useLocale();
  const { formatFigure } = useFigureFormatters();

  function renderTile(name, icon) {
    const value = getFigure(query.data, name);
    const previousValue = getFigure(previousStatistics, name);
    const title = t(`statistics.figures.${name}`);
    return (
      <Tile
        role="group"
        aria-label={title}
        query={query}
        icon={icon}
        isPrimary={name === 'tripCount'}
        title={title}
        figure={formatFigure(name, value)}
        note={
          value !== null &&
          previousValue !== null && <ChangeNote name={name} value={value} previousValue={previousValue} />
        }
      />
    );
  }

  return (
    <>
      <TileRow>
        {renderTile('tripCount', Route)}
        {renderTile('distanceKm', Milestone)}
        {renderTile('passengerCount', Users)}
        {query.data?.fleet !== null && renderTile('utilization', CarFront)}
      </TileRow>
      <TileRow>
        {renderTile('reservationCount', CalendarDays)}
        {renderTile('onTimeRatio', Timer)}
        {renderTile('cancelledCount', CalendarX)}
        {renderTile('unservedCount', CircleSlash)}
      </TileRow>
    </>
  );
}
