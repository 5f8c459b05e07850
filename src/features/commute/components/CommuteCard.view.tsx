import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { retryLoad } from '../../../components/states';
import {
  Button,
  Card,
  Chip,
  Divider,
  Skeleton,
  SkeletonBlock,
  Text,
  type Action,
} from '../../../components/ui';
import type { CommuteState } from '../../../data/hooks/useCommute';
import type { DataState } from '../../../data/hooks/useLoadState';
import { getJourneyDepartureTime } from '../../../domain/journeys/journey';
import type { Journey } from '../../../domain/types';
import { formatClockTime } from '../../../i18n/formatTime';
import { i18n } from '../../../i18n/i18n';
import { spacing } from '../../../theme';
import { CommuteHeading } from './CommuteHeading';
import { NextJourney } from './NextJourney';

/** Returns why there is no journey; null while that is not known yet. */
function formatEmptyText({ status, errorKind }: DataState): string | null {
  if (errorKind !== null) {
    return i18n.t(
      errorKind === 'offline'
        ? 'journeys.commute.offline'
        : 'journeys.commute.error',
    );
  }
  return status === 'fresh' ? i18n.t('journeys.results.empty.title') : null;
}

function CommutePlaceholder({
  commute,
  dataState,
}: CommuteState): ReactElement {
  const text = formatEmptyText(dataState);
  return (
    <View style={styles.content}>
      <CommuteHeading commute={commute} />
      {text ? (
        <Text color="secondaryText">{text}</Text>
      ) : (
        <Skeleton>
          <View style={styles.skeleton}>
            <SkeletonBlock width="60%" height={24} />
            <SkeletonBlock width="100%" height={24} />
            <SkeletonBlock width="75%" height={14} />
          </View>
        </Skeleton>
      )}
    </View>
  );
}

interface CommuteCardViewProps {
  state: CommuteState;
  now: number;
  onJourneyPress: (journey: Journey) => void;
  onShowAll: () => void;
}

function CommuteFooter({
  state,
  onJourneyPress,
  onShowAll,
}: CommuteCardViewProps): ReactElement {
  const { t } = useTranslation();
  const laterJourneys = state.journeys.slice(1);
  const { errorKind } = state.dataState;
  const action: Action =
    errorKind !== null && errorKind !== 'offline'
      ? { label: t('common.retry'), onPress: () => retryLoad(state) }
      : { label: t('journeys.commute.showAll'), onPress: onShowAll };

  function renderLaterJourney(journey: Journey): ReactElement {
    const time = formatClockTime(getJourneyDepartureTime(journey));
    return (
      <Chip
        key={journey.id}
        label={time}
        accessibilityLabel={t('journeys.commute.spokenLater', { time })}
        onPress={() => onJourneyPress(journey)}
      />
    );
  }

  return (
    <>
      <Divider />
      <View style={styles.footer}>
        {laterJourneys.length > 0 && (
          <Text aria-hidden variant="caption" color="captionText">
            {t('journeys.commute.later')}
          </Text>
        )}
        {laterJourneys.map(renderLaterJourney)}
        <Button {...action} variant="text" style={styles.action} />
      </View>
    </>
  );
}

export function CommuteCardView(props: CommuteCardViewProps): ReactElement {
  const { state, now, onJourneyPress } = props;
  const nextJourney = state.journeys.at(0);
  return (
    <Card>
      {nextJourney ? (
        <NextJourney
          state={state}
          journey={nextJourney}
          now={now}
          style={styles.content}
          onPress={() => onJourneyPress(nextJourney)}
        />
      ) : (
        <CommutePlaceholder {...state} />
      )}
      {(nextJourney || state.dataState.errorKind !== 'offline') && (
        <CommuteFooter {...props} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  skeleton: { gap: spacing.sm, paddingVertical: spacing.xs / 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs / 2,
  },
  action: { maxWidth: '100%', marginLeft: 'auto', paddingHorizontal: 0 },
});
