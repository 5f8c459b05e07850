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

interface UnresolvedAddressSheetProps extends UnresolvedAddress {
  onSearch: (text: string) => void;
  onSelect: (result: SearchResult) => void;
  onClose: () => void;
}

function addPostcodeQualifier(result: SearchResult): SearchResult {
  return { qualifier: result.address?.postcode ?? undefined, ...result };
}

export function UnresolvedAddressSheet({
  entry,
  resolution,
  errorKind,
  isLoading,
  onSearch,
  onSelect,
  onClose,
}: UnresolvedAddressSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(entry.addressLabel);
  const status = resolution?.errorKind ?? 'pending';
  const isChoice = status === 'conflict' || status === 'ambiguous';
  const candidates = resolution?.candidates.map(addPostcodeQualifier) ?? [];
  const messageKey =
    errorKind && !isLoading
      ? (`states.error.${errorKind}` as const)
      : (`contacts.lookup.${status}` as const);

  function submitText(): void {
    if (isSearchActive(text)) {
      Keyboard.dismiss();
      onSearch(text);
    }
  }

  const candidateList = (
    <View style={styles.candidates}>
      <SuggestionList
        suggestions={createSuggestions(candidates, 'provider')}
        onSelect={onSelect}
      />
    </View>
  );

  return (
    <DialogSheet title={t(`${messageKey}.title`)} onClose={onClose}>
      <View style={styles.content}>
        <Text color="secondaryText">
          {t(`${messageKey}.text`, { name: entry.name })}
        </Text>
        {isChoice && candidateList}
        <TextField
          icon={Pencil}
          inputComponent={BottomSheetTextInput}
          label={t('contacts.addressLabel')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
        <Button
          variant={isChoice ? 'secondary' : 'primary'}
          label={t(errorKind ? 'common.retry' : 'contacts.searchAddress')}
          isDisabled={!isSearchActive(text)}
          isLoading={isLoading}
          onPress={submitText}
        />
        {!isChoice && candidates.length > 0 && (
          <View style={styles.suggestions}>
            <Text variant="rowTitle" accessibilityRole="header">
              {t('contacts.candidates')}
            </Text>
            {candidateList}
          </View>
        )}
      </View>
    </DialogSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  candidates: { marginHorizontal: -spacing.lg },
  suggestions: { paddingTop: spacing.sm },
});
