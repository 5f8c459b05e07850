import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  cleanPlaceName,
  isOwnPlace,
  validatePlaceName,
} from '../../../domain/places/ownPlaces';
import {
  PLACE_SLOTS,
  type Location,
  type OwnPlace,
} from '../../../domain/types';
import { useFillJourneyEnd } from '../../../hooks/useFillJourneyEnd';
import { formatPlaceName } from '../../../i18n/formatPlaceName';
import { useServices } from '../../../services';
import { useUserData } from '../../../store';
import type { ScreenProps } from '../../../types/navigation';
import { DiscardNameSheet } from '../components/DiscardNameSheet';
import { usePlaceActions } from '../hooks/usePlaceActions';
import { createPlaceEnd } from '../placeEnds';
import { OwnPlaceScreenView } from './OwnPlaceScreen.view';

export function OwnPlaceScreen({
  navigation,
  route: { params },
}: ScreenProps<'OwnPlace'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const places = useUserData(state => state.places);
  const fillJourneyEnd = useFillJourneyEnd();
  const { storePlace, clearPlace } = usePlaceActions();
  const [slot] = useState<OwnPlace['slot']>(
    () => params.slot ?? `own-${clock.getCurrentTime()}`,
  );
  const [initialPlace] = useState(() =>
    places.filter(isOwnPlace).find(place => place.slot === slot),
  );
  const [nameText, setNameText] = useState(initialPlace?.name ?? '');
  const [location, setLocation] = useState(initialPlace?.location ?? null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const name = cleanPlaceName(nameText);
  const nameErrorKind = validatePlaceName(name, [
    t('common.currentLocation'),
    ...PLACE_SLOTS.map(standardSlot => formatPlaceName({ slot: standardSlot })),
    ...places.filter(place => place.slot !== slot).map(formatPlaceName),
  ]);

  // A ref, because the screen closes before it renders again.
  const isFinishedRef = useRef(false);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  usePreventRemove(name !== '' && name !== initialPlace?.name, ({ data }) =>
    isFinishedRef.current
      ? navigation.dispatch(data.action)
      : setExitAction(data.action),
  );

  async function submitPlace(submittedLocation: Location): Promise<void> {
    setLocation(submittedLocation);
    setIsSubmitted(true);
    const draft = { slot, name, location: submittedLocation };
    if (nameErrorKind !== null || !(await storePlace(draft))) {
      return;
    }
    isFinishedRef.current = true;
    if (params.field) {
      fillJourneyEnd(params.field, createPlaceEnd(draft));
    } else {
      closeScreen();
    }
  }

  async function removePlace(place: OwnPlace): Promise<void> {
    if (await clearPlace(place)) {
      isFinishedRef.current = true;
      closeScreen();
    }
  }

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <OwnPlaceScreenView
        name={nameText}
        nameErrorKind={
          isSubmitted || nameErrorKind === 'tooLong' ? nameErrorKind : null
        }
        location={location}
        onChangeName={setNameText}
        onSubmit={submitPlace}
        onRemove={initialPlace && (() => removePlace(initialPlace))}
      />
      {exitAction && (
        <DiscardNameSheet
          onDiscard={() => {
            setExitAction(null);
            navigation.dispatch(exitAction);
          }}
          onClose={() => setExitAction(null)}
        />
      )}
    </>
  );
}
