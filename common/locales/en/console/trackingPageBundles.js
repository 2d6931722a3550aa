import general from '../general.json';
import map from '../map.json';
import mapControls from './mapControls.json';
import trackingPage from './trackingPage.json';

export const ENGLISH_TRACKING_PAGE_BUNDLES = [general, map, mapControls, trackingPage];
