import { useCallback, useState, type ReactElement } from 'react';
import { isPlaceSlot } from '../../../domain/search/searchSuggestions';
import { usePlanFormState, useUserDataActions } from '../../../store';
import type { ScreenProps } from '../../../types/navigation';
import { createPlaceEnd } from '../../places';
import { useStoredSuggestions, type SelectResult } from '../../search';
import { LocationSearchScreenView } from './LocationSearchScreen.view';
import { useFillJourneyEnd } from '../../../hooks/useFillJourneyEnd';

export function LocationSearchScreen({
  navigation,
  route,
}: ScreenProps<'LocationSearch'>): ReactElement {
  const { field } = route.params;
  const scope = field === 'via' ? 'stops' : 'all';
  const fillJourneyEnd = useFillJourneyEnd();
  const setDraftVia = usePlanFormState(state => state.setDraftVia);
  const { addRecentLocation } = useUserDataActions();
  const storedSuggestions = useStoredSuggestions(scope);
  const [text, setText] = useState('');

  const selectResult = useCallback<SelectResult>(
    (result, source) => {
      const isPlace = isPlaceSlot(source);
      if (field !== 'via') {
        const { location } = result;
        fillJourneyEnd(
          field,
          isPlace ? createPlaceEnd(source, location) : location,
        );
      } else if (navigation.isFocused()) {
        setDraftVia(result.stop);
        navigation.goBack();
      }
      if (!isPlace) {
        void addRecentLocation(result);
      }
    },
    [addRecentLocation, field, fillJourneyEnd, navigation, setDraftVia],
  );

  return (
    <LocationSearchScreenView
      field={field}
      scope={scope}
      text={text}
      storedSuggestions={storedSuggestions}
      onChangeText={setText}
      onSelect={selectResult}
      onFill={fillJourneyEnd}
    />
  );
}
