import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { createDataAgeTag } from '../../../components/states';
import { Text, Touchable, type TagProps } from '../../../components/ui';
import type { CommuteState } from '../../../data/hooks/useCommute';
import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
} from '../../../domain/journeys/journey';
import { getJourneyStatus } from '../../../domain/journeys/journeyStatus';
import type { Journey } from '../../../domain/types';
import {
  formatJourneyTransfers,
  formatSpokenBoarding,
  formatSpokenLegs,
  formatTimeUntil,
} from '../../../i18n/formatJourney';
import { joinSpokenParts } from '../../../i18n/formatText';
import {
  formatClockTime,
  formatSpokenClockTime,
  getCountdownMinutes,
} from '../../../i18n/formatTime';
import { i18n } from '../../../i18n/i18n';
import { selectTravelOptions, useUserData } from '../../../store';
import { createDisruptionTag, useJourneyDisruptions } from '../../disruptions';
import {
  CardRow,
  JourneyOutline,
  listJourneyTags,
  listLaterDelayTags,
} from '../../journeys';
import { CommuteHeading, formatCommuteOrigin } from './CommuteHeading';

function listCommuteTags(state: CommuteState, now: number): TagProps[] {
  const { parkedBikeLeg } = state.search;
  const tags: (TagProps | false | null | undefined)[] = [
    createDataAgeTag(state.dataState, now),
    state.isPositionApproximate && {
      label: i18n.t('journeys.commute.approximate'),
      severity: 'warning',
    },
    state.isWalkingFallback && {
      label: i18n.t('journeys.commute.walkingFallback'),
      severity: 'warning',
    },
    parkedBikeLeg &&
      !state.isWalkingFallback && {
        label: i18n.t('journeys.parkedBike', { name: parkedBikeLeg.fromName }),
        severity: 'primary',
        icon: Bike,
      },
  ];
  return tags.flatMap(tag => tag || []);
}

interface NextJourneyProps {
  state: CommuteState;
  journey: Journey;
  now: number;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function NextJourney({
  state,
  journey,
  now,
  style,
  onPress,
}: NextJourneyProps): ReactElement {
  const { t } = useTranslation();
  const { walkingSpeed } = useUserData(selectTravelOptions);
  const { commute } = state;
  const time = getJourneyDepartureTime(journey);
  const hasCountdown =
    commute.isPlausible && getCountdownMinutes(time, now) !== null;
  const departure = t('journeys.depart', {
    time: hasCountdown
      ? formatTimeUntil(time, now)
      : formatSpokenClockTime(time, now),
  });
  const arrivalTime = formatClockTime(getJourneyArrivalTime(journey));
  const disruptionTag = createDisruptionTag(
    useJourneyDisruptions([journey])[0],
  );
  const tags = [
    ...listJourneyTags(
      journey,
      getJourneyStatus(journey.legs, now, walkingSpeed),
    ),
    ...listLaterDelayTags(journey.legs),
    ...(disruptionTag ? [disruptionTag] : []),
    ...listCommuteTags(state, now),
  ];

  return (
    <Touchable
      accessibilityLabel={joinSpokenParts([
        t(`journeys.commute.title.${commute.destination.slot}`),
        `${departure} ${formatCommuteOrigin(commute)}`,
        t('guidance.arrival', { time: arrivalTime }),
        formatSpokenLegs(journey),
        formatJourneyTransfers(journey),
        formatSpokenBoarding(journey),
        ...tags.map(tag => tag.label),
      ])}
      onPress={onPress}
      style={style}
    >
      <CommuteHeading commute={commute} arrivalTime={arrivalTime} />
      <CardRow>
        <Text variant="title">{departure}</Text>
        {hasCountdown && (
          <Text variant="rowTitle" weight="bold" isTabular>
            {formatClockTime(time)}
          </Text>
        )}
      </CardRow>
      <JourneyOutline
        journey={journey}
        tags={tags}
        isOffline={state.dataState.status === 'offline'}
      />
    </Touchable>
  );
}
