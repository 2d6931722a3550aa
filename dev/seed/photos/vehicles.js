import { defineGradient, drawBackground, drawDial, drawShadow, drawWheel, repeatShape } from './shapes.js';

function drawAsphalt(y) {
  return `${defineGradient('asphalt', ['#4a4c4f', '#77787a'])}
    <rect x="-60" y="${y}" width="920" height="${660 - y}" fill="url(#asphalt)"/>
    <path d="M-60 ${y + 100}l920 -14v14l-920 20z" fill="#d9d5c4" opacity=".8"/>`;
}

export function drawScratchedDoor() {
  const scratches = repeatShape(
    6,
    (
      index,
    ) => `<path d="M${150 + index * 17} ${318 + index * 7}q110 ${-14 + index * 3} ${235 - index * 24} ${14 - index * 2}"
      fill="none" stroke="#e9edf0" stroke-width="${3 - index * 0.4}" stroke-linecap="round" opacity=".9"/>`,
  );
  return `${drawBackground('sky', ['#b9cfdf', '#8b9c8a', '#6b7068'])}${drawAsphalt(470)}${drawShadow(-60, 450, 880, 105)}
    ${defineGradient('paint', ['#6f94bd', '#2f5a8c', '#5d86b3', '#24466f', '#162c48'])}
    ${defineGradient('glass', ['#647a89', '#141c23'])}
    <path d="M-60 10H380Q560 20 690 170L860 195V470H-60z" fill="url(#paint)"/>
    <path d="M70 42H370Q500 52 598 176L70 190zM-60 42H36V191L-60 194z" fill="url(#glass)" stroke="#c9ced3" stroke-width="6"/>
    <path d="M150 46h70l-90 138H74zM420 54v124" fill="#fff" fill-opacity=".1" stroke="#11161b" stroke-opacity=".3"/>
    <path d="M52 20V446H420Q440 320 545 268L565 180" fill="none" stroke="#0d1a2b" stroke-width="3.5"/>
    <path d="M-60 256 860 232" stroke="#b8d0ea" stroke-width="2.5" opacity=".6"/>
    <ellipse cx="450" cy="226" rx="30" ry="20" fill="#1b3657"/><rect x="396" y="215" width="108" height="19" rx="9" fill="url(#steel)"/>
    <ellipse cx="270" cy="340" rx="90" ry="28" opacity=".4" filter="url(#blur)"/>${scratches}
    <path d="M800 204h60v62h-84z" fill="#b3221c"/><path d="M478 472a152 152 0 1 1 304 0z" fill="#090b0d"/>${drawWheel(630, 455, 122)}`;
}

export function drawFlatTyre() {
  return `${drawBackground('paint', ['#f4f5f6', '#d3d7db', '#f0f1f2', '#9fa5ab', '#7d838a'])}${drawAsphalt(440)}
    ${drawShadow(-60, 410, 920, 110)}<path d="M-60 392H860v48H-60z" fill="#24272b"/>
    <path d="M-60 70 860 40M722 -60q-26 230 6 452" fill="none" stroke="#8b9198" stroke-width="3"/>
    <path d="M-60 110q120 -6 170 20l-40 56H-60z" fill="#dce9f2" stroke="#4b525a" stroke-width="5"/><rect x="20" y="140" width="52" height="22" rx="8" fill="#f0a02a"/>
    <path d="M150 440V350a250 250 0 0 1 500 0v90z" fill="#08090b" stroke="#c2c7cc" stroke-width="10"/>
    <clipPath id="aboveGround"><rect width="800" height="524"/></clipPath>
    <path d="M240 470q-50 54 0 56h320q50 -2 0 -56z" fill="#1d1f22"/>
    <g clip-path="url(#aboveGround)">${drawWheel(400, 368, 210)}</g>
    <path d="M268 508q132 22 264 0" fill="none" stroke="#08090a" stroke-width="5"/>
    <circle cx="553" cy="262" r="7" fill="#d5d9dd"/><circle cx="553" cy="262" r="24" fill="none" stroke="#f1d84b" stroke-width="4"/>`;
}

export function drawDashboard() {
  const dialColors = { radius: 118, faceColor: '#0b0d10', markColor: '#e8edf2' };
  return `${drawBackground('cabin', ['#a9bfce', '#33373c', '#1c1e22', '#17181b', '#101113'])}
    <path d="M20 440Q0 130 200 118H600Q800 130 780 440z" fill="#07080a" stroke="#3b4046" stroke-width="14"/>
    ${drawDial({ ...dialColors, x: 190, y: 290, fraction: 0.11 })}${drawDial({ ...dialColors, x: 610, y: 290, fraction: 0 })}
    <rect x="334" y="190" width="132" height="200" rx="8" fill="#101c2b"/>
    <circle cx="400" cy="262" r="38" fill="#f5a524" opacity=".35" filter="url(#blur)"/>
    <path d="M380 228c0 18 -20 26 -10 62h60c10 -36 -10 -44 -10 -62M400 240v26m0 10v1" fill="none" stroke="#ffb224" stroke-width="7" stroke-linecap="round"/>
    <path d="M372 296h58" stroke="#ffb224" stroke-width="7" stroke-dasharray="7 5"/>
    ${repeatShape(8, (index) => `<rect x="${349 + index * 13}" y="352" width="10" height="14" fill="${index < 6 ? '#9fd2ff' : '#2a3a4d'}"/>`)}
    <g filter="url(#blur)" fill="none" stroke="#26292d"><ellipse cx="400" cy="560" rx="500" ry="520" stroke-width="62"/><path d="M-60 600Q400 420 860 600" stroke-width="130"/></g>`;
}
