import { requireServerPackage } from '../../environment/serverPackages.js';
import { drawBreakerPanel, drawCondenser, drawNetworkRack, drawPressureGauge } from './equipment.js';
import { defineGradient } from './shapes.js';
import { drawDashboard, drawFlatTyre, drawScratchedDoor } from './vehicles.js';

const sharp = requireServerPackage('sharp');

const SCENES = {
  breakerPanel: drawBreakerPanel,
  condenser: drawCondenser,
  networkRack: drawNetworkRack,
  pressureGauge: drawPressureGauge,
  dashboard: drawDashboard,
  flatTyre: drawFlatTyre,
  scratchedDoor: drawScratchedDoor,
};

/** A slight tilt and a vignette make the scene look hand-held. No scene holds text, which would depend on fonts. */
function buildSvg(scene) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 800 600">
    <filter id="blur" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="9"/></filter>
    ${defineGradient('steel', ['#eef0f2', '#8f969e', '#c9ced3', '#5f666e'])}
    <radialGradient id="vignette" r=".75"><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".45"/></radialGradient>
    <g transform="rotate(-2 400 300)">${scene}</g><rect width="800" height="600" fill="url(#vignette)"/></svg>`;
}

/** Starts to rasterize every scene on sharp's threads, and returns the promise of each JPEG by the scene's name. */
export function renderPhotos() {
  return new Map(
    Object.entries(SCENES).map(([name, drawScene]) => [
      name,
      sharp(Buffer.from(buildSvg(drawScene())))
        .jpeg()
        .toBuffer(),
    ]),
  );
}
