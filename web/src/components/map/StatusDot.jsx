import classes from './markers.module.css';

export function getMarkerColor(status) {
  return `var(--marker-${status.replace('_', '-')})`;
}

/** A dot in the marker colour of a vehicle's `status`. */
export function StatusDot({ status }) {
  return <span className={classes.dot} style={{ background: getMarkerColor(status) }} />;
}
