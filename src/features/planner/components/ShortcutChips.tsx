import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import SquareUser from 'lucide-react-native/icons/square-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, showToast } from '../../../components/ui';
import { MAX_OWN_PLACE_COUNT } from '../../../domain/limits';
import { isOwnPlace } from '../../../domain/places/ownPlaces';
import { PLACE_SLOTS, type Place, type PlaceSlot } from '../../../domain/types';
import { useDeviceLocator } from '../../../hooks/useDeviceLocator';
import { formatPlaceName } from '../../../i18n/formatPlaceName';
import { usePlanForm, useUserData } from '../../../store';
import { spacing } from '../../../theme';
import type { JourneyEndField } from '../../../types/navigation';
import { LocationErrorSheet } from '../../places';
import { PlaceChip, type ShortcutProps } from './PlaceChip';

/** The number of chips that fit on one row of a phone. */
const ROW_CHIP_COUNT = 3;

function CurrentLocationChip({ field, onFill }: ShortcutProps): ReactElement {
  const { t } = useTranslation();
  const form = usePlanForm();
  const locator = useDeviceLocator(({ isApproximate }) => {
    onFill(field, { type: 'currentLocation' });
    if (isApproximate) {
      showToast({
        message: t('planner.shortcut.approximate'),
        severity: 'warning',
      });
    }
  });

  return (
    <>
      <Chip
        icon={locator.isLocating ? Hourglass : LocateFixed}
        label={t('common.currentLocation')}
        isSelected={form[field]?.type === 'currentLocation'}
        aria-busy={locator.isLocating}
        onPress={locator.locateDevice}
      />
      <LocationErrorSheet locator={locator} />
    </>
  );
}

/** The first chips keep their positions, and the others alternate between the rows. */
function ScrollingRows({ chips }: { chips: ReactElement[] }): ReactElement {
  const getRowIndex = (index: number): number =>
    index < 2 * ROW_CHIP_COUNT ? Math.floor(index / ROW_CHIP_COUNT) : index % 2;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View style={styles.scrollContent}>
        {[0, 1].map(rowIndex => (
          <View key={rowIndex} style={styles.row}>
            {chips.filter((_, index) => getRowIndex(index) === rowIndex)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

interface ShortcutChipsProps extends ShortcutProps {
  /** The field that the current location fills, where it differs from `field`. */
  currentLocationField?: JourneyEndField;
  /** Offers to add an own place only while there is none. */
  isCompact?: boolean;
}

export function ShortcutChips({
  field,
  currentLocationField = field,
  isCompact = false,
  onFill,
}: ShortcutChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const places = useUserData(state => state.places);
  const ownPlaces = places.filter(isOwnPlace);

  function renderPlaceChip(place: Place): ReactElement {
    return (
      <PlaceChip key={place.slot} place={place} field={field} onFill={onFill} />
    );
  }

  function renderSlotChip(slot: PlaceSlot): ReactElement {
    const place = places.find(item => item.slot === slot);
    const name = formatPlaceName({ slot });
    return place ? (
      renderPlaceChip(place)
    ) : (
      <Chip
        key={slot}
        isEmpty
        icon={Plus}
        label={name}
        accessibilityLabel={t('planner.shortcut.setPlace', { name })}
        onPress={() => navigation.navigate('Places', { slot, field })}
      />
    );
  }

  const chips = [
    <CurrentLocationChip
      key="currentLocation"
      field={currentLocationField}
      onFill={onFill}
    />,
    ...PLACE_SLOTS.map(renderSlotChip),
    <Chip
      key="contacts"
      icon={SquareUser}
      label={t('contacts.title')}
      onPress={() => navigation.navigate('Contacts', { field })}
    />,
    ...ownPlaces.map(renderPlaceChip),
  ];
  if (ownPlaces.length < (isCompact ? 1 : MAX_OWN_PLACE_COUNT)) {
    chips.push(
      <Chip
        key="addPlace"
        isEmpty
        icon={Plus}
        label={t('places.own.addChip')}
        accessibilityLabel={t('places.own.add')}
        onPress={() => navigation.navigate('OwnPlace', { field })}
      />,
    );
  }

  return <ScrollingRows chips={chips} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  // marginVertical cancels the part of each touch target that lies outside its pill.
  scrollView: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollContent: { paddingHorizontal: spacing.lg },
});
