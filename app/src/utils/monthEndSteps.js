import { index } from 'd3-array';

/** Returns the manager's next step, with the invoices that it concerns. */
export const getCurrentStep = ({ drafts, changes, sentInvoices }) => {
  if (drafts.length > 0) {
    return { name: 'review', invoices: drafts };
  }
  return changes.length > 0
    ? { name: 'draft', invoices: changes }
    : { name: 'done', invoices: sentInvoices };
};

/** Returns the drafts that the run would add, in the order of `clients`. */
export const listPlannedDrafts = (changes, clients) => {
  const changesByClientId = index(changes, change => change.clientId);
  return clients
    .map(client => changesByClientId.get(client.id))
    .filter(change => change && !change.draft);
};
