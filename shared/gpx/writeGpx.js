const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
// The complement of the characters that XML 1.0 allows.
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\ufffd]/g;
const UNSAFE_FILENAME_CHARACTERS = /[^\w\u00c0-\u017f]+/g;
const MAX_FILENAME_LENGTH = 60;

const escapeXml = text =>
  text
    .replace(INVALID_XML_CHARACTERS, '')
    .replace(/[&<>]/g, character => XML_ENTITIES[character]);

/** Returns '' when `content` is missing or empty. */
const writeElement = (name, content) =>
  (content ?? '') === '' ? '' : `<${name}>${content}</${name}>`;

const writePoint = ({ t, lat, lng, altM, speedMs, stridesPerMin }) => {
  const extensions =
    writeElement('hoofspoor:speedMetresPerSecond', speedMs) +
    writeElement('hoofspoor:stridesPerMinute', stridesPerMin);
  const children =
    writeElement('ele', altM) +
    writeElement('time', t && new Date(t).toISOString()) +
    writeElement('extensions', extensions);
  return `<trkpt lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}">${children}</trkpt>`;
};

/** Writes GPX 1.1. `route` holds lines of track points or of `{lat, lng}`. */
export const writeGpx = ({ name, route }) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Hoofspoor" xmlns="http://www.topografix.com/GPX/1/1" xmlns:hoofspoor="urn:hoofspoor:gpx:1">',
    '<trk>',
    writeElement('name', escapeXml(name)),
    writeElement('type', 'horseback_riding'),
    ...route.map(
      line => `<trkseg>\n${line.map(writePoint).join('\n')}\n</trkseg>`,
    ),
    '</trk>',
    '</gpx>\n',
  ].join('\n');

export const buildGpxFilename = name => {
  const stem = name
    .replace(UNSAFE_FILENAME_CHARACTERS, '-')
    .slice(0, MAX_FILENAME_LENGTH)
    .replace(/^-|-$/g, '');
  return `${stem || 'hoofspoor'}.gpx`;
};
