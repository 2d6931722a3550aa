import { Button, Skeleton } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { ArrowUpRight } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { FleetMap } from '../../components/map/FleetMap';
import { StatusLegend, UpdateAge } from '../../components/map/StatusLegend';
import { useLiveFleet } from '../../components/map/useLiveFleet';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';

const LEGEND_STATUSES = ['available', 'in_use', 'maintenance'];

export function MapPanel() {
  const { t } = useLocale();
  const [status, setStatus] = useState(null);
  const [selectedId, setSelectedId] = useState(null);
  const fleet = useLiveFleet({ status, selectedId });
  const { query, isLoaded, statusCounts, selectedVehicle } = fleet;

  const liveMapLink = (
    <Button
      component={Link}
      to={selectedVehicle ? `/map/${selectedVehicle.id}` : '/map'}
      variant="default"
      size="xs"
      pos="absolute"
      right={10}
      bottom={10}
      rightSection={<ArrowUpRight size={14} />}
      style={{ zIndex: 1 }}
    >
      {selectedVehicle
        ? t('overview.followVehicle', { plate: selectedVehicle.plate })
        : t('overview.openMap')}
    </Button>
  );

  return (
    <Panel
      title={t('liveMap.title')}
      detail={<UpdateAge query={query} />}
      aside={
        isLoaded && (
          <StatusLegend
            counts={statusCounts}
            statuses={LEGEND_STATUSES}
            value={status}
            onChange={setStatus}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<Skeleton flex={1} radius={0} />}>
        {() => <FleetMap fleet={fleet} filterKey={status} overlay={liveMapLink} onSelect={setSelectedId} />}
      </QueryState>
    </Panel>
  );
}
