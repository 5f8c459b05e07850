import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../services';
import { buildContactEntries, type ContactEntry } from '../contactEntries';

export interface ContactEntries {
  /** Undefined until the first read succeeds. */
  entries: ContactEntry[] | undefined;
  hasFailed: boolean;
  reloadEntries: () => void;
}

/** Reads the address book, again on each return to the app. Nothing outlives the screen. */
export function useContactEntries(hasAccess: boolean): ContactEntries {
  const { contactService } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['contacts'],
    queryFn: async () =>
      buildContactEntries(await contactService.getContacts()),
    enabled: hasAccess,
    staleTime: 0,
    gcTime: 0,
  });
  return { entries: data, hasFailed: isError, reloadEntries: refetch };
}
