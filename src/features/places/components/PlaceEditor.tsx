import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, Callout, TextField } from '../../../components/ui';
import { useCurrentAddress } from '../../../data/hooks/useAddresses';
import { isSearchActive } from '../../../domain/search/searchText';
import type { Location } from '../../../domain/types';
import { spacing } from '../../../theme';
import { SearchResults } from '../../search';
import { LocationErrorSheet } from './LocationErrorSheet';

interface PlaceEditorProps {
  hasInitialFocus?: boolean;
  text: string;
  onChangeText: (text: string) => void;
  onSelect: (location: Location) => void;
}

function CurrentAddressButton({
  onSelect,
}: Pick<PlaceEditorProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const { findAddress, isLoading, errorKind, locator } =
    useCurrentAddress(onSelect);
  return (
    <>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('places.useCurrentLocation')}
        isLoading={isLoading}
        onPress={() => {
          Keyboard.dismiss();
          findAddress();
        }}
      />
      {errorKind && (
        <Callout
          icon={CircleAlert}
          severity="warning"
          text={t(`places.error.${errorKind}`)}
        />
      )}
      <LocationErrorSheet locator={locator} />
    </>
  );
}

export function PlaceEditor({
  hasInitialFocus = true,
  text,
  onChangeText,
  onSelect,
}: PlaceEditorProps): ReactElement {
  const { t } = useTranslation();
  const isSearching = isSearchActive(text);
  return (
    <>
      <View
        style={[styles.controls, isSearching && styles.controlsAboveResults]}
      >
        <TextField
          autoFocus={hasInitialFocus}
          label={t('search.fieldLabel.all')}
          value={text}
          onChangeText={onChangeText}
        />
        {!isSearching && <CurrentAddressButton onSelect={onSelect} />}
      </View>
      {isSearching && (
        <SearchResults
          isInline
          text={text}
          scope="all"
          onSelect={result => onSelect(result.location)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  controlsAboveResults: { paddingBottom: spacing.sm },
});
