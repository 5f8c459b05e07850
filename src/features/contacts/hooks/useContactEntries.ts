import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useContacts } from '../../../hooks/useContacts';
import { useUserData, useUserDataActions } from '../../../store';
import {
  applyCorrections,
  buildContactEntries,
  type ContactEntry,
} from '../contactEntries';

export interface ContactEntries {
  /** Undefined until the first read succeeds. */
  entries: ContactEntry[] | undefined;
  hasError: boolean;
  reloadContacts: () => void;
  removeCorrection: (entry: ContactEntry) => void;
}

export function useContactEntries(hasAccess: boolean): ContactEntries {
  const { t } = useTranslation();
  const { contacts, ...readState } = useContacts(hasAccess);
  const corrections = useUserData(state => state.addressCorrections);
  const actions = useUserDataActions();
  const originalEntries = useMemo(
    () => contacts && buildContactEntries(contacts),
    [contacts],
  );
  const entries = useMemo(
    () => originalEntries && applyCorrections(originalEntries, corrections),
    [corrections, originalEntries],
  );

  const removeCorrection = useCallback(
    async ({ addressKey, correctedLocation }: ContactEntry) => {
      const result = await actions.removeAddressCorrections([addressKey]);
      if (result === 'stored' && correctedLocation) {
        showToast({
          message: t('contacts.correction.cleared'),
          action: {
            label: t('common.undo'),
            onPress: () =>
              actions.setAddressCorrection(addressKey, correctedLocation),
          },
        });
      }
    },
    [actions, t],
  );

  return { entries, removeCorrection, ...readState };
}
