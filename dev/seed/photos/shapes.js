/** Joins `count` SVG fragments. */
export function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** A gradient with evenly spaced `colors`, from top to bottom. */
export function defineGradient(id, colors) {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

export function drawBackground(id, colors) {
  return `${defineGradient(id, colors)}<rect x="-60" y="-60" width="920" height="720" fill="url(#${id})"/>`;
}

export function drawShadow(x, y, width, height) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="16" opacity=".45" filter="url(#blur)"/>`;
}

/** A dial whose needle is at `fraction` of its 270° scale. */
export function drawDial({ x, y, radius, fraction, faceColor, markColor }) {
  const marks = repeatShape(
    41,
    (index) => `<path d="M0 -90v${index % 5 ? 6 : 15}" stroke="${index > 32 ? '#d92d20' : markColor}"
      stroke-width="${index % 5 ? 1.2 : 2.6}" transform="rotate(${index * 6.75 - 135})"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${radius / 100})">
    <circle r="110" fill="url(#steel)"/><circle r="101" fill="#23272c"/><circle r="98" fill="${faceColor}"/>${marks}
    <path d="M-3.5 18 0 -80 3.5 18z" fill="#e03a2c" transform="rotate(${fraction * 270 - 135})"/>
    <circle r="9" fill="#3a3f46"/><path d="M-90 -25A94 94 0 0 1 55 -76Q-30 -70 -90 -25" fill="#fff" opacity=".16"/></g>`;
}

export function drawWheel(x, y, radius) {
  const treads = repeatShape(
    48,
    (index) => `<path d="M0 -100v7" stroke="#08090a" stroke-width="2.5" transform="rotate(${index * 7.5})"/>`,
  );
  const spokes = repeatShape(
    5,
    (
      index,
    ) => `<g transform="rotate(${index * 72 + 12})"><path d="M-7 -8 -15 -60h9L0 -28 6 -60h9L7 -8z" fill="#c5cad0"/>
      <circle cy="12" r="2.4" fill="#33383e"/></g>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${radius / 100})">
    <circle r="100" fill="#1d1f22"/>${treads}<circle r="80" fill="none" stroke="#2b2e32" stroke-width="12"/>
    <circle r="66" fill="url(#steel)"/><circle r="59" fill="#121416"/><circle r="42" fill="#4b4f55"/>
    <circle r="18" fill="#b4bac1"/>${spokes}<circle r="7" fill="#6b727a"/></g>`;
}
