import { MapLine } from './MapLine';
import { MapMarker } from './MapMarker';
import { MapView } from './MapView';
import { isMapAvailable } from './provider';

export const mapAdapters = { map: { isAvailable: isMapAvailable, MapView, MapMarker, MapLine } };
