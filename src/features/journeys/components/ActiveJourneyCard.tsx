import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TagProps } from '../../../components/ui';
import {
  findActiveJourney,
  isJourneyPolled,
} from '../../../domain/journeys/guidance';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatDayAndTime } from '../../../i18n/formatTime';
import { useUserData } from '../../../store';
import { useLiveJourneys } from '../hooks/useLiveJourneys';
import { GuidanceCard } from './GuidanceCard';

/** Guidance for the active saved journey. Renders nothing without one. */
export function ActiveJourneyCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const places = useUserData(state => state.places);
  const savedJourney = useUserData(state =>
    findActiveJourney(state.savedJourneys, now),
  );
  const { journeys, loadState } = useLiveJourneys(
    savedJourney ? [savedJourney] : [],
    isJourneyPolled,
  );
  const journey = journeys.at(0);
  if (!journey) {
    return null;
  }

  const { errorKind, updatedAt } = loadState;
  const offlineTag: TagProps | null =
    errorKind !== null && updatedAt !== null
      ? {
          label: t('states.offlineSince', {
            time: formatDayAndTime(updatedAt, now),
          }),
          severity: 'warning',
        }
      : null;

  return (
    <GuidanceCard
      journey={journey}
      places={places}
      now={now}
      fallbackTag={offlineTag}
      onPress={() =>
        navigation.navigate('JourneyDetail', { journeyId: journey.id })
      }
    />
  );
}
