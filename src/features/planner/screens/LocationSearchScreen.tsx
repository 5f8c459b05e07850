import { useCallback, useState, type ReactElement } from 'react';
import { isPlaceSlot } from '../../../domain/search/searchSuggestions';
import {
  useUpdatePlanForm,
  useUserDataActions,
  type PlanForm,
} from '../../../store';
import type { ScreenProps } from '../../../types/navigation';
import { createPlaceEnd } from '../../places';
import { useStoredSuggestions, type SelectResult } from '../../search';
import { LocationSearchScreenView } from './LocationSearchScreen.view';

export function LocationSearchScreen({
  navigation,
  route,
}: ScreenProps<'LocationSearch'>): ReactElement {
  const { field } = route.params;
  const scope = field === 'via' ? 'stops' : 'all';
  const updatePlanForm = useUpdatePlanForm();
  const { addRecentLocation } = useUserDataActions();
  const storedSuggestions = useStoredSuggestions(scope);
  const [text, setText] = useState('');

  const fillForm = useCallback(
    (changes: Partial<PlanForm>) => {
      if (navigation.isFocused()) {
        updatePlanForm(changes);
        navigation.goBack();
      }
    },
    [navigation, updatePlanForm],
  );

  const selectResult = useCallback<SelectResult>(
    (result, source) => {
      if (isPlaceSlot(source)) {
        fillForm({ [field]: createPlaceEnd(source, result.location) });
      } else {
        fillForm({ [field]: field === 'via' ? result.stop : result.location });
        void addRecentLocation(result);
      }
    },
    [addRecentLocation, field, fillForm],
  );

  return (
    <LocationSearchScreenView
      field={field}
      scope={scope}
      text={text}
      storedSuggestions={storedSuggestions}
      onChangeText={setText}
      onSelect={selectResult}
      onFill={(filledField, end) => fillForm({ [filledField]: end })}
    />
  );
}
