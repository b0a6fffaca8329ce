import { CONTACTS_PATH } from '../../hooks/groups/useContacts.js';
import { useFeedCache } from '../../hooks/groups/useFeedPages.js';
import { usePrefetchedViews } from '../../hooks/data/useServerView.js';

/** Keeps contacts and feeds up to date, so that they open offline. */
export const GroupsBackground = () => {
  usePrefetchedViews([CONTACTS_PATH]);
  useFeedCache();
  return null;
};
