import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserLock from 'lucide-react-native/icons/user-lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Callout,
  KeyboardAvoidingScreen,
  ScreenHeader,
  TextField,
} from '../../../components/ui';
import type { PermissionStatus } from '../../../services';
import { createStylesHook, spacing } from '../../../theme';
import { ContactAccessMessage } from '../components/ContactAccessMessage';
import { ContactList } from '../components/ContactList';
import { UnresolvedAddressSheet } from '../components/UnresolvedAddressSheet';
import type { AddressLookup } from '../hooks/useAddressLookup';
import type { ContactEntries } from '../hooks/useContactEntries';

interface ContactsScreenViewProps {
  status: PermissionStatus | null;
  contactEntries: ContactEntries;
  lookup: AddressLookup;
  text: string;
  onChangeText: (text: string) => void;
  onRequestAccess: () => void;
  onOpenSettings: () => void;
}

export function ContactsScreenView({
  status,
  contactEntries,
  lookup,
  text,
  onChangeText,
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
            <Callout
              icon={UserLock}
              severity="primary"
              text={t('contacts.limited')}
              detail={t('contacts.shareMore')}
              trailingIcon={ChevronRight}
              onPress={onOpenSettings}
              style={styles.limitedNotice}
            />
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
          onSelect={lookup.selectCandidate}
          onClose={lookup.cancelLookup}
        />
      )}
    </KeyboardAvoidingScreen>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { backgroundColor: colors.cardBackground, paddingTop: spacing.md },
  field: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  limitedNotice: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
}));
