import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsMapAvailable } from '../../../components/transit';
import { usePlanFormState, useUserDataActions } from '../../../store';
import type { JourneyEndField, ScreenProps } from '../../../types/navigation';
import { createPlaceEnd } from '../../places';
import { useStoredSuggestions, type SelectResult } from '../../search';
import { LocationSearchScreenView } from './LocationSearchScreen.view';
import { useFillJourneyEnd } from '../../../hooks/useFillJourneyEnd';

export function LocationSearchScreen({
  navigation,
  route,
}: ScreenProps<'LocationSearch'>): ReactElement {
  const { t } = useTranslation();
  const isMapAvailable = useIsMapAvailable();
  const { field } = route.params;
  const scope = field === 'via' ? 'stops' : 'all';
  const fillJourneyEnd = useFillJourneyEnd();
  const setDraftVia = usePlanFormState(state => state.setDraftVia);
  const { addRecentLocation } = useUserDataActions();
  const storedSuggestions = useStoredSuggestions(scope);
  const [text, setText] = useState('');

  const selectResult = useCallback<SelectResult>(
    (result, place) => {
      if (field !== 'via') {
        fillJourneyEnd(field, place ? createPlaceEnd(place) : result.location);
      } else if (navigation.isFocused()) {
        setDraftVia(result.stop);
        navigation.goBack();
      }
      if (!place) {
        void addRecentLocation(result);
      }
    },
    [addRecentLocation, field, fillJourneyEnd, navigation, setDraftVia],
  );

  function openMap(endField: JourneyEndField): void {
    Keyboard.dismiss();
    navigation.navigate('MapPicker', { field: endField });
  }

  return (
    <LocationSearchScreenView
      field={field}
      scope={scope}
      text={text}
      storedSuggestions={storedSuggestions}
      mapAction={
        field !== 'via' && isMapAvailable
          ? { label: t('search.map.title'), onPress: () => openMap(field) }
          : undefined
      }
      onChangeText={setText}
      onSelect={selectResult}
      onFill={fillJourneyEnd}
    />
  );
}
