import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useVirtualizer } from '@tanstack/react-virtual';
import { memo, useEffect, useRef } from 'react';
import { Link } from 'react-router';
import classes from './LiveMapPage.module.css';
import { VehicleSummary } from './VehicleSummary';

const ROW_HEIGHT = 64;
// Tab reaches the next row only if it is rendered.
const OVERSCAN_ROW_COUNT = 4;

const VehicleRow = memo(function VehicleRow({ vehicle, url, now, isSelected }) {
  return (
    <Link to={url} aria-current={isSelected} className={classes.row}>
      <VehicleSummary vehicle={vehicle} now={now} />
    </Link>
  );
});

/** Renders only the rows in view, and scrolls to a vehicle that is selected on the map. */
export function VehicleList({ vehicles, selectedId, getRecordUrl }) {
  const { t } = useLocale();
  const now = useNow(1000);
  const scrollerRef = useRef(null);
  const virtualizer = useVirtualizer({
    count: vehicles.length,
    getScrollElement: () => scrollerRef.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: OVERSCAN_ROW_COUNT,
  });
  const selectedIndex = vehicles.findIndex(({ id }) => id === selectedId);

  useEffect(() => {
    if (selectedIndex >= 0) virtualizer.scrollToIndex(selectedIndex);
  }, [virtualizer, selectedIndex]);

  function renderRow({ index, start, size }) {
    const vehicle = vehicles[index];
    const style = { position: 'absolute', top: start, width: '100%', height: size };
    return (
      <li key={vehicle.id} aria-posinset={index + 1} aria-setsize={vehicles.length} style={style}>
        <VehicleRow
          vehicle={vehicle}
          url={getRecordUrl(vehicle)}
          now={now}
          isSelected={index === selectedIndex}
        />
      </li>
    );
  }

  return (
    <div ref={scrollerRef} className={classes.scroller}>
      <ul
        aria-label={t('consoleMap.vehicles')}
        className={classes.rows}
        style={{ height: virtualizer.getTotalSize() }}
      >
        {virtualizer.getVirtualItems().map(renderRow)}
      </ul>
    </div>
  );
}
