import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import archiver from 'archiver';

const appendFiles = async (archive, files) => {
  for await (const { name, content, isCompressed = false } of files) {
    // archiver applies backpressure to streams only, and does not forward their errors.
    const source = Readable.from(content, { objectMode: false });
    source.on('error', error => archive.destroy(error));
    archive.append(source, { name, store: isCompressed });
    await once(archive, 'entry');
  }
  await archive.finalize();
};

/**
 * Streams `files`, an async iterable of `{name, content, isCompressed?}`, one at
 * a time. `content` is a string, a Buffer or an async iterable of either.
 */
export const writeZip = async (files, destination) => {
  const archive = archiver('zip', { zlib: { level: 3 } });
  await Promise.all([
    pipeline(archive, destination),
    appendFiles(archive, files),
  ]);
};
