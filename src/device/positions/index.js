import { location } from './location';

export const positionAdapters = { location };
