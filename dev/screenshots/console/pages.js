import { SECTIONS } from '../../../web/src/sections.js';
import { PAGE_VARIANTS } from './variants.js';

// Built from the console's own list, so that no page is left without a capture.
export const PAGE_SCENES = SECTIONS.map(({ name, path }) => ({ name, path, variants: PAGE_VARIANTS }));
