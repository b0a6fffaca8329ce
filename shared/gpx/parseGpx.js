import { parseISO } from 'date-fns/parseISO';
import { Parser } from 'saxen';
import { GpxError } from './gpxError.js';

const MAX_FILE_MB = 40;
export const MAX_GPX_BYTES = MAX_FILE_MB * 1000 * 1000;

const MIN_CHUNK_LENGTH = 32768;
const MAX_ELEMENT_DEPTH = 32;
const FORMATS_BY_ROOT = new Map([
  ['kml', 'KML'],
  ['trainingcenterdatabase', 'TCX'],
]);
const UTC_TIMESTAMP = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const TIME_ZONE_SUFFIX = /(Z|:\d\d([.,]\d+)?[+-]\d\d:?(\d\d)?)$/;

export const assertGpxSize = byteCount => {
  if (byteCount > MAX_GPX_BYTES) {
    throw new GpxError(
      `gpx_too_large:${MAX_FILE_MB}`,
      `byteCount ${byteCount} exceeds ${MAX_GPX_BYTES}`,
    );
  }
};

/** Returns NaN for blank `text`, which `Number` would read as 0. */
const parseNumber = (text = '') => Number(text.replace(',', '.').trim() || NaN);

/** GPX times are UTC unless they name an offset. Returns NaN if invalid. */
const parseTimestamp = text => {
  if (UTC_TIMESTAMP.test(text)) {
    return Date.parse(text);
  }
  const timestamp = text.trim().toUpperCase();
  return parseISO(
    TIME_ZONE_SUFFIX.test(timestamp) ? timestamp : `${timestamp}Z`,
  ).getTime();
};

const POINT_FIELDS = new Map([
  ['time', { key: 't', parseValue: parseTimestamp }],
  ['ele', { key: 'altM', parseValue: parseNumber }],
  ['stridesperminute', { key: 'stridesPerMin', parseValue: parseNumber }],
  ['speedmetrespersecond', { key: 'speedMs', parseValue: parseNumber }],
]);

/** Prefixes are dropped, not resolved: exporters often leave them undeclared. */
const createLocalNameCache = () => {
  const localNames = new Map();
  return tagName => {
    let localName = localNames.get(tagName);
    if (localName === undefined) {
      localName = tagName.slice(tagName.indexOf(':') + 1).toLowerCase();
      localNames.set(tagName, localName);
    }
    return localName;
  };
};

const assertGpxRoot = rootName => {
  if (rootName !== 'gpx') {
    const format = FORMATS_BY_ROOT.get(rootName);
    throw new GpxError(
      format ? `gpx_other_format:${format}` : 'gpx_wrong_format',
      `root element is "${rootName}", expected "gpx"`,
    );
  }
};

const createPoint = ({ lat, lon }, getPointLineNumber) => {
  const point = {
    t: null,
    lat: parseNumber(lat),
    lng: parseNumber(lon),
    altM: null,
    speedMs: null,
    stridesPerMin: null,
  };
  // A watch without a fix omits both attributes. Anything else is corruption.
  if (Number.isNaN(point.lat + point.lng) && (lat || lon)) {
    throw new GpxError(
      `gpx_invalid_position:${getPointLineNumber()}`,
      `lat "${lat}" and lon "${lon}" are not both numbers`,
    );
  }
  return point;
};

/**
 * A task that returns `{name, trackLines, routeLines}`, with one array of
 * unvalidated points for each <trkseg> and <rte>. Throws GpxError.
 */
export function* parseGpxInSteps(text) {
  assertGpxSize(text.length);
  if (!/\S/.test(text)) {
    throw new GpxError('gpx_empty', 'text is empty');
  }
  const getLocalName = createLocalNameCache();
  const trackLines = [];
  const routeLines = [];
  const namesByParent = new Map();
  const openElements = [];
  let rootName = null;
  let line = [];
  let point = null;
  // Null while the current element's text is not needed.
  let content = null;
  let chunkStart = 0;

  // The parser counts lines from the start of the current chunk.
  const getLineNumber = getContext =>
    text.slice(0, chunkStart).split('\n').length + getContext().line;

  const handleOpenTag = (
    tagName,
    getAttributes,
    _decode,
    _isEmpty,
    getContext,
  ) => {
    const name = getLocalName(tagName);
    if (rootName === null) {
      rootName = name;
      assertGpxRoot(rootName);
    }
    if (openElements.push(name) > MAX_ELEMENT_DEPTH) {
      throw new GpxError(
        `gpx_damaged:${getLineNumber(getContext)}`,
        `element depth exceeds ${MAX_ELEMENT_DEPTH}`,
      );
    }
    if (point !== null) {
      content = POINT_FIELDS.has(name) ? '' : null;
    } else if (name === 'trkpt' || name === 'rtept') {
      point = createPoint(getAttributes(), () => getLineNumber(getContext));
      line.push(point);
    } else if (name === 'trk' || name === 'trkseg' || name === 'rte') {
      line = [];
      (name === 'rte' ? routeLines : trackLines).push(line);
    } else if (name === 'name') {
      content = '';
    }
  };

  const handleCloseTag = () => {
    const name = openElements.pop();
    if (name === 'trkpt' || name === 'rtept') {
      point = null;
    } else if (content !== null && point !== null) {
      const { key, parseValue } = POINT_FIELDS.get(name);
      // The first value wins over a namesake in a vendor's extension.
      point[key] ??= parseValue(content);
    } else if (content !== null) {
      const parentName = openElements[openElements.length - 1];
      namesByParent.set(
        parentName,
        namesByParent.get(parentName) || content.trim(),
      );
    }
    content = null;
  };

  const handleError = (error, getContext) => {
    assertGpxRoot(rootName);
    const hasRootEndTag = /<\/(\w+:)?gpx\s*>/i.test(text);
    throw new GpxError(
      hasRootEndTag
        ? `gpx_damaged:${getLineNumber(getContext)}`
        : 'gpx_truncated',
      error.message,
    );
  };

  const parser = new Parser()
    .on('openTag', handleOpenTag)
    .on('closeTag', handleCloseTag)
    .on('text', (value, decodeEntities) => {
      if (content !== null) {
        content += decodeEntities(value);
      }
    })
    .on('cdata', value => {
      if (content !== null) {
        content += value;
      }
    })
    .on('error', handleError);
  while (chunkStart < text.length) {
    // A chunk that ends with a tag leaves nothing buffered in the parser.
    const chunkEnd =
      text.indexOf('>', chunkStart + MIN_CHUNK_LENGTH) + 1 || text.length;
    parser.write(text.slice(chunkStart, chunkEnd));
    chunkStart = chunkEnd;
    yield;
  }
  parser.end();

  const names = ['trk', 'rte', 'metadata', 'gpx'].map(parentName =>
    namesByParent.get(parentName),
  );
  return { name: names.find(Boolean) ?? null, trackLines, routeLines };
}
