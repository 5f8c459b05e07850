import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import SquareUser from 'lucide-react-native/icons/square-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLACE_ICONS } from '../../../components/transit';
import { Chip, showToast } from '../../../components/ui';
import {
  PLACE_SLOTS,
  type JourneyEnd,
  type PlaceSlot,
} from '../../../domain/types';
import { usePlanForm, useUserData } from '../../../store';
import { spacing } from '../../../theme';
import type { JourneyEndField } from '../../../types/navigation';
import {
  createPlaceEnd,
  isPlaceEnd,
  LocationErrorSheet,
  useDeviceLocator,
} from '../../places';

interface ShortcutProps {
  field: JourneyEndField;
  onFill: (field: JourneyEndField, end: JourneyEnd) => void;
}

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

function PlaceChip({
  slot,
  field,
  onFill,
}: ShortcutProps & { slot: PlaceSlot }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = usePlanForm();
  const place = useUserData(state =>
    state.places.find(item => item.slot === slot),
  );
  const name = t(`common.place.${slot}`);

  return place ? (
    <Chip
      icon={PLACE_ICONS[slot]}
      label={name}
      isSelected={isPlaceEnd(form[field], place)}
      onPress={() => onFill(field, createPlaceEnd(slot, place.location))}
    />
  ) : (
    <Chip
      isEmpty
      icon={Plus}
      label={name}
      accessibilityLabel={t('planner.shortcut.setPlace', { name })}
      onPress={() => navigation.navigate('Places', { slot, field })}
    />
  );
}

interface ShortcutChipsProps extends ShortcutProps {
  /** The field that the current location fills, where it differs from `field`. */
  currentLocationField?: JourneyEndField;
}

export function ShortcutChips({
  field,
  currentLocationField = field,
  onFill,
}: ShortcutChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.chips}>
      <CurrentLocationChip field={currentLocationField} onFill={onFill} />
      {PLACE_SLOTS.map(slot => (
        <PlaceChip key={slot} slot={slot} field={field} onFill={onFill} />
      ))}
      <Chip
        icon={SquareUser}
        label={t('contacts.title')}
        onPress={() => navigation.navigate('Contacts', { field })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the part of each touch target that lies outside its pill.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
