import { Text } from '@mantine/core';
import { omitSharedLocality } from '@redlane/common/format/names';
import classes from './RouteStops.module.css';

/** One step of a route or a timeline: a dot, joined to the next step, beside `children`. */
export function DotStep({ color, isHollow, children }) {
  return (
    <div className={classes.step} data-hollow={isHollow || undefined} style={{ '--dot-color': color }}>
      {children}
    </div>
  );
}

/** The from/to block. Each stop is `{ address, note? }`. `isCompact` fits a table's row. */
export function RouteStops({ pickup, destination, isCompact }) {
  const [shortPickup, shortDestination] = omitSharedLocality([pickup.address, destination.address]);

  function renderStop({ address, note }, shortAddress, color) {
    return (
      <DotStep color={color}>
        <Text fw={isCompact ? 400 : 600} truncate={isCompact} title={isCompact ? address : undefined}>
          {isCompact ? shortAddress : address}
        </Text>
        {note && <Text c="dimmed">{note}</Text>}
      </DotStep>
    );
  }

  return (
    <div className={isCompact ? classes.compact : undefined}>
      {renderStop(pickup, shortPickup, 'var(--color-pickup)')}
      {renderStop(destination, shortDestination, 'var(--color-destination)')}
    </div>
  );
}
