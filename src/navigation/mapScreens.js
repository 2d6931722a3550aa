import { LiveMapScreen } from '../screens/map/LiveMapScreen';
import { Stack } from './Stack';

export function renderMapScreens({ t, hasPrivilege, getMapOptions }) {
  return (
    hasPrivilege('fleet.track') && (
      <Stack.Screen name="LiveMap" component={LiveMapScreen} options={getMapOptions(t('liveMap.title'))} />
    )
  );
}
