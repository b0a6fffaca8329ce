import { extractTextItems } from 'unpdf';

const joinItems = items =>
  items
    .map(item => item.str + (item.hasEOL ? '\n' : ' '))
    .join('')
    .replace(/ +/g, ' ')
    .replace(/ \n/g, '\n');

/** Text runs on a line are separated by a space, and pages by a form feed. */
export const extractPdfText = async content => {
  const { items } = await extractTextItems(new Uint8Array(content));
  return items.map(joinItems).join('\f');
};
