import { useMemo } from 'react';
import { useContacts } from '../../../hooks/useContacts';
import { buildContactEntries, type ContactEntry } from '../contactEntries';

export interface ContactEntries {
  /** Undefined until the first read succeeds. */
  entries: ContactEntry[] | undefined;
  hasError: boolean;
  reloadContacts: () => void;
}

export function useContactEntries(hasAccess: boolean): ContactEntries {
  const { contacts, ...readState } = useContacts(hasAccess);
  const entries = useMemo(
    () => contacts && buildContactEntries(contacts),
    [contacts],
  );
  return { entries, ...readState };
}
