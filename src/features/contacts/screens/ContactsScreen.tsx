import { useEffect, useState, type ReactElement } from 'react';
import type { Location } from '../../../domain/types';
import { usePermission } from '../../../hooks/usePermission';
import { isPermissionGranted } from '../../../services/isPermissionGranted';
import { useServices } from '../../../services';
import type { ScreenProps } from '../../../types/navigation';
import { useAddressLookup } from '../hooks/useAddressLookup';
import { useContactEntries } from '../hooks/useContactEntries';
import { ContactsScreenView } from './ContactsScreen.view';
import { useFillJourneyEnd } from '../../../hooks/useFillJourneyEnd';

export function ContactsScreen({
  route,
}: ScreenProps<'Contacts'>): ReactElement {
  const { permissionService } = useServices();
  const fillJourneyEnd = useFillJourneyEnd();
  const { status, requestPermission } = usePermission('contacts');
  const contactEntries = useContactEntries(isPermissionGranted(status));
  const lookup = useAddressLookup(fillField);
  const [text, setText] = useState('');

  useEffect(() => {
    void requestPermission();
  }, [requestPermission]);

  function fillField(location: Location): void {
    fillJourneyEnd(route.params.field, { ...location, type: 'contact' });
  }

  return (
    <ContactsScreenView
      status={status}
      contactEntries={contactEntries}
      lookup={lookup}
      text={text}
      onChangeText={setText}
      onRequestAccess={requestPermission}
      onOpenSettings={() => permissionService.openSettings()}
    />
  );
}
