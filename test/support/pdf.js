import { execFileSync } from 'node:child_process';

/** Needs `pdftotext` from Poppler. */
export const extractPdfText = content =>
  execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: content,
    encoding: 'utf8',
  });
