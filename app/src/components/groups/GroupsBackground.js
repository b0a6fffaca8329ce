import { CONTACTS_PATH } from '../../hooks/useContacts.js';
import { useFeedCache } from '../../hooks/useFeedPages.js';
import { usePrefetchedViews } from '../../hooks/useServerView.js';

/** Keeps contacts and feeds up to date, so that they open offline. */
export const GroupsBackground = () => {
  usePrefetchedViews([CONTACTS_PATH]);
  useFeedCache();
  return null;
};
