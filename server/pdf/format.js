import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats a YYYY-MM-DD date as "8 January 2027", for documents and mail. */
export const formatLongDate = date => format(parseISO(date), 'd MMMM yyyy');
