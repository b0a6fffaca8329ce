const PALETTES = [
  {
    sky: ['#7FB2DC', '#FBE9C6'],
    sun: '#FFF8E0',
    hills: ['#A9B4C9', '#93A68F'],
    grass: ['#DCC17C', '#B89450'],
    tree: '#4E6344',
  },
  {
    sky: ['#E9926F', '#FDE2A4'],
    sun: '#FFF3CB',
    hills: ['#C98F87', '#A9776F'],
    grass: ['#DBA65C', '#A8713B'],
    tree: '#5B3F3A',
  },
  {
    sky: ['#5FA3D6', '#DDF0F2'],
    sun: '#FFFFFF',
    hills: ['#94B5CC', '#7DA68E'],
    grass: ['#B2C673', '#7E9E4E'],
    tree: '#3C5F45',
  },
];

const drawThornTree = ({ x, y, scale, color }) => `
  <g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M0 0 Q4 -30 -2 -48 L-42 -88 M-2 -48 L6 -92 M1 -34 Q30 -56 52 -88"
      fill="none" stroke="${color}" stroke-width="7" stroke-linecap="round"/>
    <path fill="${color}" d="M-104 -84 Q-96 -104 -62 -104 Q-44 -124 -4 -119
      Q36 -128 60 -107 Q100 -106 110 -86 Q0 -74 -104 -84Z"/>
  </g>`;

const drawGrassTuft = index => `
  <path transform="translate(${30 + ((index * 137) % 640)} ${680 + ((index * 53) % 120)})"
    d="M0 0 q-4 -20 -16 -30 M3 0 q0 -24 -3 -42 M6 0 q4 -20 16 -32"/>`;

/** Returns SVG elements that fill a 1200 × 800 canvas with a Highveld scene. */
export const drawLandscape = paletteIndex => {
  const { sky, sun, hills, grass, tree } =
    PALETTES[paletteIndex % PALETTES.length];
  const tufts = Array.from({ length: 14 }, (_, index) => drawGrassTuft(index));
  return `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/>
    </linearGradient>
    <rect width="1200" height="640" fill="url(#sky)"/>
    <g fill="${sun}">
      <circle cx="200" cy="250" r="116" opacity="0.18"/>
      <circle cx="200" cy="250" r="68"/>
      <path opacity="0.55" d="M900 170 q10 -34 50 -30 q22 -46 72 -26 q34 -4 46 28 q44 -4 56 28Z"/>
    </g>
    <path fill="${hills[0]}" d="M0 540 L60 500 H190 L270 556 Q480 590 700 540
      L1010 490 L1060 446 H1160 L1200 476 V660 H0Z"/>
    <path fill="${hills[1]}" d="M0 590 Q200 560 420 606 T1200 570 V680 H0Z"/>
    <path fill="${grass[0]}" d="M0 640 Q320 612 640 636 T1200 630 V800 H0Z"/>
    <path fill="${grass[1]}" opacity="0.45" d="M0 750 Q380 690 800 760 V800 H0Z"/>
    ${drawThornTree({ x: 150, y: 650, scale: 0.95, color: tree })}
    ${drawThornTree({ x: 560, y: 634, scale: 0.4, color: tree })}
    <g fill="none" stroke="${grass[1]}" stroke-width="3" stroke-linecap="round">
      ${tufts.join('')}
    </g>`;
};
