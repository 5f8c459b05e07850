import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, DialogSheet, Text, TextField } from '../../../components/ui';
import { createSuggestions } from '../../../domain/search/searchSuggestions';
import { isSearchActive } from '../../../domain/search/searchText';
import type { SearchResult } from '../../../domain/types';
import { spacing } from '../../../theme';
import { SuggestionList } from '../../search';
import type { UnresolvedAddress } from '../hooks/useAddressLookup';

const MAX_CANDIDATE_COUNT = 3;

interface UnresolvedAddressSheetProps extends UnresolvedAddress {
  onSearch: (text: string) => void;
  onSelect: (result: SearchResult) => void;
  onClose: () => void;
}

export function UnresolvedAddressSheet({
  entry,
  candidates,
  errorKind,
  isLoading,
  onSearch,
  onSelect,
  onClose,
}: UnresolvedAddressSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(entry.addressLabel);
  const statusKey = isLoading ? 'contacts.resolving' : 'contacts.unresolved';
  const messageKey = errorKind
    ? (`states.error.${errorKind}` as const)
    : statusKey;

  function submitText(): void {
    if (isSearchActive(text)) {
      Keyboard.dismiss();
      onSearch(text);
    }
  }

  return (
    <DialogSheet title={t(`${messageKey}.title`)} onClose={onClose}>
      <View style={styles.form}>
        <Text color="secondaryText">
          {t(`${messageKey}.text`, { name: entry.name })}
        </Text>
        <TextField
          icon={Pencil}
          inputComponent={BottomSheetTextInput}
          label={t('contacts.unresolved.fieldLabel')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
        <Button
          label={t(errorKind ? 'common.retry' : 'contacts.unresolved.search')}
          isDisabled={!isSearchActive(text)}
          isLoading={isLoading}
          onPress={submitText}
        />
      </View>
      {candidates.length > 0 && (
        <View style={styles.candidates}>
          <Text
            variant="rowTitle"
            accessibilityRole="header"
            style={styles.heading}
          >
            {t('contacts.unresolved.candidates')}
          </Text>
          <SuggestionList
            suggestions={createSuggestions(
              candidates.slice(0, MAX_CANDIDATE_COUNT),
              'provider',
            )}
            onSelect={onSelect}
          />
        </View>
      )}
    </DialogSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  candidates: { marginHorizontal: -spacing.lg, paddingTop: spacing.md },
  heading: { paddingHorizontal: spacing.lg },
});
