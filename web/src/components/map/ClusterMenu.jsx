import { Menu } from '@mantine/core';
import { formatVehicleName } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { isWithinBounds } from '@redlane/common/map/bounds';
import { getVehiclePoint } from '@redlane/common/map/positions';
import { Marker } from '@vis.gl/react-maplibre';
import { PlateChip } from '../Badge';
import { StatusDot } from './StatusDot';

/** Lists the vehicles of a cluster that no zoom separates, such as a car park. */
export function ClusterMenu({ cluster, vehicles, onSelect, onClose }) {
  const { t } = useLocale();
  const members = vehicles.filter((vehicle) => {
    const point = getVehiclePoint(vehicle);
    return point && isWithinBounds(point, cluster.bounds);
  });
  const title = t('liveMap.clusterTitle', { count: members.length });

  return (
    <Marker latitude={cluster.lat} longitude={cluster.lng}>
      <Menu
        opened
        position="right"
        offset={24}
        shadow="md"
        withInitialFocusPlaceholder={false}
        onChange={onClose}
      >
        <Menu.Target>
          <span role="button" aria-label={title} />
        </Menu.Target>
        <Menu.Dropdown mah={320} style={{ overflowY: 'auto' }}>
          <Menu.Label>{title}</Menu.Label>
          {members.map((vehicle) => (
            <Menu.Item
              key={vehicle.id}
              leftSection={<PlateChip plate={vehicle.plate} />}
              rightSection={<StatusDot status={vehicle.status} />}
              onClick={() => onSelect(vehicle.id)}
            >
              {formatVehicleName(vehicle)}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
    </Marker>
  );
}
