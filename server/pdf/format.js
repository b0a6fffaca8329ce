import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats a YYYY-MM-DD date as "8 January 2027", for documents and mail. */
export const formatLongDate = date => format(parseISO(date), 'd MMMM yyyy');

/** A stable or a client as a column for `drawColumns`. */
export const describeParty = (
  label,
  { name, address, phone, email, vatNumber },
) => ({
  label,
  heading: name,
  lines: [address, phone, email, vatNumber && `VAT number ${vatNumber}`],
});
