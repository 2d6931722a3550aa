import { MapLine, MapMarker } from './overlays';
import { MapView } from './MapView';

export const mapAdapters = { map: { isAvailable: () => true, MapView, MapMarker, MapLine } };
