import { range } from 'd3-array';

export const splitIntoChunks = (items, chunkSize) =>
  range(0, items.length, chunkSize).map(offset =>
    items.slice(offset, offset + chunkSize),
  );
