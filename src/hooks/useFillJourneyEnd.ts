import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { JourneyEnd } from '../domain/types';
import { useUpdatePlanForm } from '../store';
import type { JourneyEndField } from '../types/navigation';

const PICKER_ROUTE_NAMES = [
  'LocationSearch',
  'Contacts',
  'Places',
  'OwnPlace',
  'MapPicker',
];

/** Fills an end of the plan form, and returns to the screen that asked for it. */
export function useFillJourneyEnd(): (
  field: JourneyEndField,
  end: JourneyEnd,
) => void {
  const navigation = useNavigation();
  const updatePlanForm = useUpdatePlanForm();
  return useCallback(
    (field, end) => {
      // The second tap of a double tap must not close another screen.
      if (!navigation.isFocused()) {
        return;
      }
      const pickerRoutes = navigation
        .getState()
        ?.routes.filter(({ name }) => PICKER_ROUTE_NAMES.includes(name));
      updatePlanForm({ [field]: end });
      navigation.dispatch(StackActions.pop(pickerRoutes?.length));
    },
    [navigation, updatePlanForm],
  );
}
