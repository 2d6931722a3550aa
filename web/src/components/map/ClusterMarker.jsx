import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Marker } from '@vis.gl/react-maplibre';
import { memo } from 'react';
import classes from './markers.module.css';
import { getMarkerColor } from './StatusDot';

const CLUSTER_LAYER = { zIndex: 3 };

/** A ring that each status colours in proportion to its count. */
function buildRingGradient({ count, statusCounts }) {
  let endTurns = 0;
  const arcs = Object.entries(statusCounts).map(([status, statusCount]) => {
    endTurns += statusCount / count;
    return `${getMarkerColor(status)} 0 ${endTurns}turn`;
  });
  return `conic-gradient(${arcs.join()})`;
}

// Every update builds new cluster objects.
function arePropsEqual(previous, next) {
  return previous.onOpen === next.onOpen && JSON.stringify(previous.cluster) === JSON.stringify(next.cluster);
}

export const ClusterMarker = memo(function ClusterMarker({ cluster, onOpen }) {
  const { t } = useLocale();

  return (
    <Marker latitude={cluster.lat} longitude={cluster.lng} style={CLUSTER_LAYER}>
      <button
        type="button"
        aria-label={t('liveMap.cluster', { count: cluster.count })}
        className={`${classes.marker} ${classes.cluster}`}
        style={{ backgroundImage: buildRingGradient(cluster) }}
        onClick={() => onOpen(cluster)}
      >
        <span className={classes.clusterCount}>{cluster.count}</span>
      </button>
    </Marker>
  );
}, arePropsEqual);
