import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../../components/ui';
import { calculateJourneyMinutes } from '../../../domain/journeys/journey';
import { calculateDayOffset } from '../../../domain/time/time';
import type { Journey } from '../../../domain/types';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import {
  bindNumbersToUnits,
  joinCaptionParts,
  joinSpokenParts,
} from '../../../i18n/formatText';
import { formatDuration } from '../../../i18n/formatTime';
import { createStylesHook, spacing } from '../../../theme';
import {
  formatJourneyDay,
  formatJourneyTransfers,
  formatSpokenPeriod,
} from '../../../i18n/formatJourney';
import { JourneyTimes } from '../../journeys';

interface JourneySummaryProps {
  journey: Journey;
  now: number;
  isCancelled: boolean;
  isSaved: boolean;
  onSave: () => void;
}

export function JourneySummary({
  journey,
  now,
  isCancelled,
  isSaved,
  onSave,
}: JourneySummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const hasSpaceForIcon = !useIsNarrowWindow();
  const icon = isSaved ? BookmarkCheck : Bookmark;
  const isToday = calculateDayOffset(Date.parse(journey.departure), now) === 0;
  const captionParts = [
    !isToday && formatJourneyDay(journey, now),
    formatDuration(calculateJourneyMinutes(journey)),
    formatJourneyTransfers(journey),
  ];

  return (
    <View style={[styles.summary, !hasLargeText && styles.columns]}>
      <View
        accessible
        accessibilityRole="header"
        accessibilityLabel={joinSpokenParts([
          formatSpokenPeriod(journey),
          ...captionParts,
        ])}
        style={!hasLargeText && styles.texts}
      >
        <JourneyTimes journey={journey} isCancelled={isCancelled} />
        <Text variant="caption" color="captionText">
          {bindNumbersToUnits(joinCaptionParts(captionParts))}
        </Text>
      </View>
      <Button
        isCompact
        variant={isSaved ? 'secondary' : 'primary'}
        icon={hasSpaceForIcon ? icon : undefined}
        label={t(isSaved ? 'journeyDetail.saved' : 'journeyDetail.save')}
        onPress={onSave}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  summary: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  columns: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  button: { gap: spacing.xs, paddingHorizontal: spacing.md },
}));
