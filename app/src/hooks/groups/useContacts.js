import { useMemo } from 'react';
import { useServerView } from '../data/useServerView.js';

export const CONTACTS_PATH = '/api/contacts';

/** The `{id, displayName}` of everyone in the user's groups and horse teams, by name. */
export const useContacts = () => {
  const { data, isLoading } = useServerView(CONTACTS_PATH);
  return useMemo(() => {
    const contacts = data?.contacts ?? [];
    return {
      contacts,
      contactsById: new Map(contacts.map(contact => [contact.id, contact])),
      isLoading,
    };
  }, [data, isLoading]);
};
