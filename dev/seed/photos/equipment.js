import { defineGradient, drawBackground, drawDial, drawShadow, repeatShape } from './shapes.js';

const CABLE_COLORS = ['#2563c9', '#d9b430', '#2563c9', '#8b939c', '#c8392f'];

function drawBreakerRow(y, rowIndex) {
  const breakers = repeatShape(12, (index) => {
    const x = 184 + index * 36;
    const isOff = rowIndex === 1 && index === 7;
    return `<path d="M${x + 17} ${y}v-22" stroke="${index % 2 ? '#2f62b5' : '#7b4326'}" stroke-width="5"/>
      <rect x="${x}" y="${y}" width="34" height="88" rx="3" fill="${isOff ? '#fff' : '#e6e4dc'}" stroke="#9b9a94"/>
      <circle cx="${x + 17}" cy="${y + 10}" r="4" fill="#7a7d80"/><circle cx="${x + 17}" cy="${y + 78}" r="4" fill="#7a7d80"/>
      <rect x="${x + 4}" y="${y + 21}" width="26" height="4" fill="#2e8b57"/>
      <rect x="${x + 8}" y="${y + 32}" width="18" height="34" fill="#b9b8b1"/>
      <rect x="${x + 6}" y="${y + (isOff ? 52 : 33)}" width="22" height="14" rx="2" fill="${isOff ? '#d3402f' : '#24272b'}"/>`;
  });
  return `<rect x="165" y="${y + 30}" width="470" height="26" fill="url(#steel)"/>
    <rect x="165" y="${y - 40}" width="470" height="20" fill="#5d646b"/>${breakers}`;
}

export function drawBreakerPanel() {
  return `${drawBackground('wall', ['#cfc8b9', '#a59e90'])}${drawShadow(145, 60, 545, 520)}
    ${repeatShape(3, (index) => `<rect x="${250 + index * 60}" y="-60" width="26" height="110" fill="#8d949b"/>`)}
    <rect x="130" y="36" width="540" height="524" rx="8" fill="#c3c8cc"/>
    <rect x="152" y="58" width="496" height="480" fill="#3c4248"/>
    ${repeatShape(3, (index) => drawBreakerRow(118 + index * 150, index))}
    <path d="M670 36 850 -20V620L670 560z" fill="#d6dadd" stroke="#9aa0a6" stroke-width="2"/>
    <path d="M742 150 788 236 700 240z" fill="#f2c318" stroke="#1d1f22" stroke-width="5" stroke-linejoin="round"/>
    <path d="m747 176-15 30h12l-6 24 19-32h-12z" fill="#1d1f22"/>`;
}

export function drawCondenser() {
  const blades = repeatShape(
    3,
    (index) =>
      `<path d="M0 0C-70 -50 -50 -125 25 -118 70 -105 50 -40 0 0" fill="#4d535a" transform="rotate(${index * 120})"/>`,
  );
  const rings = repeatShape(10, (index) => `<circle r="${24 + index * 12.5}"/>`);
  const bars = repeatShape(12, (index) => `<path d="M0 -24v-113" transform="rotate(${index * 30})"/>`);
  return `${drawBackground('wall', ['#b9765a', '#8a503b'])}
    ${repeatShape(14, (row) => `<path d="M-60 ${row * 38 - 20}h920" stroke="#cdb9a5" stroke-width="3" opacity=".6"/><path d="M${(row % 2) * 50 - 60} ${row * 38 - 1}h920" stroke="#cdb9a5" stroke-width="36" stroke-dasharray="3 97" opacity=".6"/>`)}
    <rect x="-60" y="480" width="920" height="180" fill="#8e8d88"/>${drawShadow(130, 170, 560, 365)}
    <path d="M170 490h60v40h-60zM530 490h60v40h-60z" fill="#25282b"/>
    <path d="M640 400q90 0 90 -90V-60" fill="none" stroke="#1f2124" stroke-width="22"/>
    <path d="M640 440q122 0 122 -130V-60" fill="none" stroke="#c47a45" stroke-width="9"/>
    ${defineGradient('casing', ['#f4f3ee', '#cbc9c0'])}<rect x="110" y="150" width="540" height="346" rx="12" fill="url(#casing)"/>
    <rect x="104" y="140" width="552" height="24" rx="8" fill="#fafaf7"/><path d="M500 164v332" stroke="#a9a79f" stroke-width="2"/>
    <g transform="translate(305 330)"><circle r="140" fill="#181b1e"/>${blades}
      <g fill="none" stroke="#dedcd5" stroke-width="2.6">${rings}${bars}</g><circle r="26" fill="#e9e8e2"/></g>
    <rect x="530" y="196" width="88" height="22" rx="3" fill="#2c5aa0"/>
    ${repeatShape(9, (index) => `<rect x="530" y="${330 + index * 14}" width="88" height="5" rx="2" fill="#85837c"/>`)}`;
}

export function drawPressureGauge() {
  return `${drawBackground('wall', ['#6f7d84', '#39434a'])}
    <g filter="url(#blur)"><rect x="70" y="-60" width="64" height="720" fill="#a33a2e"/><rect x="-60" y="90" width="920" height="40" fill="#99a3aa"/></g>
    ${defineGradient('pipe', ['#16457e', '#5b9be0', '#1f5ba3', '#0f2f57'])}${drawShadow(-40, 490, 880, 90)}
    <rect x="312" y="370" width="46" height="110" fill="#b8923f"/><rect x="297" y="402" width="76" height="36" rx="4" fill="#d8b45c"/>
    <rect x="648" y="340" width="18" height="130" fill="#aab0b6"/>
    <ellipse cx="657" cy="340" rx="88" ry="22" fill="none" stroke="#c8392f" stroke-width="15"/><path d="M575 340h164" stroke="#a82c24" stroke-width="10"/>
    <rect x="-60" y="460" width="920" height="96" fill="url(#pipe)"/><rect x="600" y="436" width="114" height="140" rx="40" fill="url(#pipe)"/>
    ${repeatShape(3, (index) => `<rect x="${[130, 560, 724][index]}" y="428" width="30" height="160" rx="5" fill="url(#steel)"/>`)}
    ${drawDial({ x: 335, y: 212, radius: 155, fraction: 0.52, faceColor: '#f5f3ea', markColor: '#1d1f22' })}`;
}

function drawSwitch(y, unitIndex) {
  const ports = repeatShape(16, (index) => {
    const x = 205 + index * 25;
    const ledColor = (index + unitIndex) % 5 ? '#4ade80' : '#f5a524';
    return `<rect x="${x}" y="${y + 24}" width="19" height="17" fill="#07080a" stroke="#7d858e"/><circle cx="${x + 4}" cy="${y + 15}" r="2.5" fill="${ledColor}"/>`;
  });
  return `<rect x="150" y="${y}" width="500" height="58" rx="3" fill="${unitIndex % 2 ? '#9aa2ab' : '#39414b'}"/>${ports}`;
}

function drawPatchCables(y, unitIndex) {
  return repeatShape(11, (index) => {
    const x = 214 + ((index * 3 + unitIndex) % 16) * 25;
    const color = CABLE_COLORS[(index + unitIndex) % CABLE_COLORS.length];
    return `<path d="M${x} ${y + 33}c0 ${50 + index * 2} ${x < 400 ? `-40 56 ${140 - x}` : `40 56 ${660 - x}`} ${58 + index * 2}"
      fill="none" stroke="${color}" stroke-width="6" stroke-linecap="round"/>`;
  });
}

export function drawNetworkRack() {
  const getUnitY = (index) => 30 + index * 138;
  return `${drawBackground('room', ['#4a525b', '#252a30'])}<rect x="110" y="-60" width="580" height="720" fill="#0e1013"/>
    ${repeatShape(4, (index) => drawSwitch(getUnitY(index), index) + drawPatchCables(getUnitY(index), index))}
    ${repeatShape(2, (index) => `<path d="M${130 + index * 540} -60v720" stroke="#2b3037" stroke-width="40"/><path d="M${130 + index * 540} -60v720" stroke="#07080a" stroke-width="10" stroke-dasharray="10 13"/>`)}`;
}
