import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  KeyboardAvoidingScreen,
  ListCard,
  ScreenHeader,
  ScreenScrollView,
  Text,
} from '../../../components/ui';
import { isOwnPlace } from '../../../domain/places/ownPlaces';
import { isSearchActive } from '../../../domain/search/searchText';
import {
  PLACE_SLOTS,
  type Location,
  type Place,
  type PlaceSlot,
} from '../../../domain/types';
import { PlaceCard } from '../components/PlaceCard';
import { PlaceEditor } from '../components/PlaceEditor';
import { AddPlaceRow, PlaceRow } from '../components/PlaceRow';

interface PlacesScreenViewProps {
  places: Place[];
  openSlot: PlaceSlot | null;
  text: string;
  onChangeText: (text: string) => void;
  onToggle: (slot: PlaceSlot) => void;
  onSelect: (slot: PlaceSlot, location: Location) => void;
  onClear: (place: Place) => void;
}

export function PlacesScreenView({
  places,
  openSlot,
  text,
  onChangeText,
  onToggle,
  onSelect,
  onClear,
}: PlacesScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const isSearching = isSearchActive(text);
  const ownPlaces = places.filter(isOwnPlace);
  // During a search the other cards would push the results behind the keyboard.
  const visibleSlots = PLACE_SLOTS.filter(
    slot => !isSearching || slot === openSlot,
  );

  return (
    <KeyboardAvoidingScreen>
      <ScreenHeader title={t('places.title')} />
      <ScreenScrollView keyboardDismissMode="on-drag">
        {visibleSlots.map(slot => (
          <PlaceCard
            key={slot}
            slot={slot}
            place={places.find(place => place.slot === slot)}
            isOpen={slot === openSlot}
            onToggle={onToggle}
            onClear={onClear}
          >
            <PlaceEditor
              text={text}
              onChangeText={onChangeText}
              onSelect={location => onSelect(slot, location)}
            />
          </PlaceCard>
        ))}
        {!isSearching && (
          <ListCard>
            {ownPlaces.map(place => (
              <PlaceRow key={place.slot} place={place} />
            ))}
            <AddPlaceRow ownPlaceCount={ownPlaces.length} />
          </ListCard>
        )}
        <Text variant="caption" color="captionText" style={styles.note}>
          {t('places.storageNote')}
        </Text>
      </ScreenScrollView>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
