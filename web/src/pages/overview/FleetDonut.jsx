import { listFleetShares } from '@redlane/common/format/vehicles';
import { memo } from 'react';
import { Pie, PieChart, ResponsiveContainer } from 'recharts';
import { getMarkerColor } from '../../components/map/StatusDot';
import classes from '../../components/chart.module.css';

/** Hidden from screen readers, because the legend under it has the same figures. */
export const FleetDonut = memo(function FleetDonut({ fleetCounts }) {
  const slices = listFleetShares(fleetCounts)
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => ({ count, fill: getMarkerColor(status) }));

  return (
    <div aria-hidden className={classes.chartArea}>
      <ResponsiveContainer>
        <PieChart accessibilityLayer={false} margin={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <Pie
            data={slices}
            dataKey="count"
            startAngle={90}
            endAngle={-270}
            innerRadius="76%"
            outerRadius="100%"
            paddingAngle={slices.length > 1 ? 2 : 0}
            stroke="none"
            rootTabIndex={-1}
            isAnimationActive={false}
          />
        </PieChart>
      </ResponsiveContainer>
    </div>
  );
});
