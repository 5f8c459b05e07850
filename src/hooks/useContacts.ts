import { useQuery } from '@tanstack/react-query';
import { useServices, type Contact } from '../services';

interface ContactsState {
  /** Undefined until the first read succeeds. */
  contacts: Contact[] | undefined;
  hasError: boolean;
  reloadContacts: () => void;
}

/** Reads the address book, again on each return to the app. Nothing outlives the screen. */
export function useContacts(hasAccess: boolean): ContactsState {
  const { contactService } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['contacts'],
    queryFn: () => contactService.getContacts(),
    enabled: hasAccess,
    staleTime: 0,
    gcTime: 0,
  });
  return { contacts: data, hasError: isError, reloadContacts: refetch };
}
