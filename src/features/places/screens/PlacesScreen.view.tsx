import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingScreen,
  ScreenHeader,
  ScreenScrollView,
  Text,
} from '../../../components/ui';
import { isSearchActive } from '../../../domain/search/searchText';
import {
  PLACE_SLOTS,
  type Location,
  type Place,
  type PlaceSlot,
} from '../../../domain/types';
import { PlaceCard } from '../components/PlaceCard';
import { PlaceEditor } from '../components/PlaceEditor';
import { styles } from './PlacesScreen.styles';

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
        <Text variant="caption" color="captionText" style={styles.note}>
          {t('places.storageNote')}
        </Text>
      </ScreenScrollView>
    </KeyboardAvoidingScreen>
  );
}
