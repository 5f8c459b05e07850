import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  KeyboardAvoidingScreen,
  ScreenHeader,
  Text,
  TextField,
} from '../../../components/ui';
import type { SearchResult } from '../../../domain/types';
import type { PermissionStatus } from '../../../services';
import { ContactAccessMessage } from '../components/ContactAccessMessage';
import { ContactList } from '../components/ContactList';
import { UnresolvedAddressSheet } from '../components/UnresolvedAddressSheet';
import type { AddressLookup } from '../hooks/useAddressLookup';
import type { ContactEntries } from '../hooks/useContactEntries';
import { useStyles } from './ContactsScreen.styles';

interface ContactsScreenViewProps {
  status: PermissionStatus | null;
  contactEntries: ContactEntries;
  lookup: AddressLookup;
  text: string;
  onChangeText: (text: string) => void;
  onSelectResult: (result: SearchResult) => void;
  onRequestAccess: () => void;
  onOpenSettings: () => void;
}

export function ContactsScreenView({
  status,
  contactEntries,
  lookup,
  text,
  onChangeText,
  onSelectResult,
  onRequestAccess,
  onOpenSettings,
}: ContactsScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAccessMissing =
    status === 'requestable' ||
    status === 'blocked' ||
    status === 'unavailable';

  return (
    <KeyboardAvoidingScreen style={styles.screen}>
      <ScreenHeader
        title={t('contacts.title')}
        subtitle={t('contacts.subtitle')}
      />
      {isAccessMissing ? (
        <ContactAccessMessage
          status={status}
          onRequestAccess={onRequestAccess}
          onOpenSettings={onOpenSettings}
        />
      ) : (
        <>
          {contactEntries.entries?.length !== 0 && (
            <View style={styles.field}>
              <TextField
                label={t('contacts.searchLabel')}
                value={text}
                onChangeText={onChangeText}
              />
            </View>
          )}
          {status === 'limited' && (
            <View style={styles.limitedNotice}>
              <Text
                variant="caption"
                color="secondaryText"
                style={styles.limitedText}
              >
                {t('contacts.limited')}
              </Text>
              <Button
                variant="text"
                label={t('contacts.shareMore')}
                onPress={onOpenSettings}
                style={styles.limitedButton}
              />
            </View>
          )}
          <ContactList
            {...contactEntries}
            text={text}
            loadingEntry={lookup.loadingEntry}
            onSelect={lookup.lookUpEntry}
          />
        </>
      )}
      {lookup.unresolvedAddress && (
        <UnresolvedAddressSheet
          {...lookup.unresolvedAddress}
          onSearch={lookup.lookUpEditedText}
          onSelect={onSelectResult}
          onClose={lookup.cancelLookup}
        />
      )}
    </KeyboardAvoidingScreen>
  );
}
