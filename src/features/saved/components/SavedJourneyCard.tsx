import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, TagList, Text, TouchableCard } from '../../../components/ui';
import {
  getJourneyStatus,
  isCancellationStatus,
} from '../../../domain/journeys/journeyStatus';
import { createStatusTag } from '../../../i18n/formatJourneyStatus';
import { joinSpokenParts, preventLineBreaks } from '../../../i18n/formatText';
import { selectTravelOptions, useUserData } from '../../../store';
import { createStylesHook, spacing } from '../../../theme';
import {
  formatEndName,
  formatJourneyDay,
  formatJourneyTransfers,
  formatSpokenPeriod,
} from '../../../i18n/formatJourney';
import {
  JourneyTimes,
  LegBar,
  listDelayTags,
  listJourneyTags,
  type GuidanceCardProps,
} from '../../journeys';

interface SavedJourneyCardProps extends GuidanceCardProps {
  hasEnded: boolean;
}

export function SavedJourneyCard({
  journey,
  places,
  now,
  extraTags,
  hasEnded,
  ...touchableProps
}: SavedJourneyCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const from = formatEndName(journey, 'from', places);
  const to = formatEndName(journey, 'to', places);
  const day = formatJourneyDay(journey, now);
  const transfers = formatJourneyTransfers(journey);
  const { walkingSpeed } = useUserData(selectTravelOptions);
  const status = getJourneyStatus(journey.legs, now, walkingSpeed);
  const conditionTags = hasEnded ? [] : listJourneyTags(journey, null);
  // JourneyTimes shows the delay of the last leg.
  const delayTags = hasEnded ? [] : listDelayTags(journey.legs.slice(0, -1));
  const tags = [
    ...(status ? [createStatusTag(status)] : []),
    ...conditionTags,
    ...delayTags,
    ...extraTags,
  ];

  return (
    <TouchableCard
      {...touchableProps}
      accessibilityLabel={joinSpokenParts([
        t('saved.spokenEnds', { from, to }),
        day,
        formatSpokenPeriod(journey),
        transfers,
        ...tags.map(({ label }) => label),
      ])}
      style={[styles.card, hasEnded && styles.ended]}
    >
      <View style={styles.heading}>
        <View style={styles.texts}>
          <Text variant="rowTitle" color={hasEnded ? 'captionText' : 'text'}>
            {`${from} → ${to}`}
          </Text>
          <Text variant="caption" color="captionText">
            {`${day} · `}
            <JourneyTimes
              journey={journey}
              variant="caption"
              color="captionText"
              isCancelled={isCancellationStatus(status)}
              hasEnded={hasEnded}
            />
            {` · ${preventLineBreaks(transfers)}`}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="captionText" />
      </View>
      {!hasEnded && <LegBar legs={journey.legs} />}
      <TagList tags={hasEnded ? tags.map(({ label }) => ({ label })) : tags} />
    </TouchableCard>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  ended: { backgroundColor: colors.screenBackground },
  texts: { flex: 1 },
}));
