import sharp from 'sharp';
import { drawHorseHead } from './horseHead.js';
import { drawLandscape } from './landscape.js';

/** Resolves with a JPEG. The head fits the centre square, which avatars show. */
export const renderPortrait = ({ colour, paletteIndex }) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    ${drawLandscape(paletteIndex)}${drawHorseHead(colour)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
};
