import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLACE_ICONS } from '../../../components/transit';
import {
  Card,
  IconTile,
  ListRow,
  ListRowSkeleton,
  Skeleton,
  SkeletonBlock,
  Tag,
  Text,
  TouchableCard,
} from '../../../components/ui';
import type { Commute } from '../../../domain/journeys/commute';
import { getJourneyDepartureTime } from '../../../domain/journeys/journey';
import { getJourneyStatus } from '../../../domain/journeys/journeyStatus';
import type { Journey } from '../../../domain/types';
import { joinSpokenParts } from '../../../i18n/formatText';
import { spacing } from '../../../theme';
import {
  formatJourneyTransfers,
  formatSpokenLines,
  formatSpokenPeriod,
  formatTimeUntil,
} from '../../../i18n/formatJourney';
import { createStatusTag } from '../../../i18n/formatJourneyStatus';
import { CardRow } from './CardRow';
import { JourneyTimes } from './JourneyTimes';
import { LegBar } from './LegBar';

interface CommuteCardViewProps {
  commute: Commute;
  /** Null when the request failed or found nothing. */
  journey: Journey | null;
  now: number;
  onPress: () => void;
}

export function CommuteCardView({
  commute: { origin, destination },
  journey,
  now,
  onPress,
}: CommuteCardViewProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`journeys.commute.title.${destination.slot}`);
  const tile = (
    <IconTile icon={PLACE_ICONS[destination.slot]} severity="primary" />
  );

  if (journey === null) {
    const name = t(`common.place.${origin.slot}`);
    return (
      <Card>
        <ListRow
          leading={tile}
          title={title}
          subtitle={t('journeys.commute.planNow', { name })}
          hasChevron
          onPress={onPress}
        />
      </Card>
    );
  }

  const departure = t('guidance.depart', {
    countdown: formatTimeUntil(getJourneyDepartureTime(journey), now),
  });
  const transfers = formatJourneyTransfers(journey);
  const status = getJourneyStatus(journey.legs, now);
  const statusTag = status && createStatusTag(status);

  return (
    <TouchableCard
      accessibilityLabel={joinSpokenParts([
        title,
        departure,
        formatSpokenPeriod(journey),
        formatSpokenLines(journey),
        transfers,
        statusTag?.label,
      ])}
      onPress={onPress}
    >
      <View style={styles.heading}>
        {tile}
        <View style={styles.texts}>
          <CardRow>
            <Text variant="rowTitle">{title}</Text>
            <Tag label={departure} severity="primary" />
          </CardRow>
          <Text variant="caption" color="captionText">
            <JourneyTimes
              journey={journey}
              variant="caption"
              color="captionText"
            />
            {` · ${transfers}`}
          </Text>
        </View>
      </View>
      <LegBar legs={journey.legs} />
      {statusTag && (
        <CardRow>
          <Tag {...statusTag} />
        </CardRow>
      )}
    </TouchableCard>
  );
}

export function CommuteCardSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton>
        <ListRowSkeleton />
        <View style={styles.skeletonBar}>
          <SkeletonBlock width="100%" height={26} />
        </View>
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  skeletonBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md + 2 },
});
