import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DialogSheet,
  Icon,
  ListCard,
  ListRow,
  Text,
} from '../../../components/ui';
import {
  getJourneyArrivalTime,
  getJourneyDepartureTime,
} from '../../../domain/journeys/journey';
import { MAX_SAVED_JOURNEY_COUNT } from '../../../domain/limits';
import type { Journey } from '../../../domain/types';
import { formatEndName, formatJourneyDay } from '../../../i18n/formatJourney';
import { joinCaptionParts, joinSpokenParts } from '../../../i18n/formatText';
import { formatClockTime } from '../../../i18n/formatTime';
import { useUserData } from '../../../store';

interface SaveLimitSheetProps {
  /** The oldest first. */
  journeys: Journey[];
  now: number;
  onSelect: (journey: Journey) => void;
  onClose: () => void;
}

/** Asks which saved journey makes room for a new one. */
export function SaveLimitSheet({
  journeys,
  now,
  onSelect,
  onClose,
}: SaveLimitSheetProps): ReactElement {
  const { t } = useTranslation();
  const places = useUserData(state => state.places);

  function renderRow(journey: Journey): ReactElement {
    const from = formatEndName(journey, 'from', places);
    const to = formatEndName(journey, 'to', places);
    const captionParts = [
      formatJourneyDay(journey, now),
      [getJourneyDepartureTime(journey), getJourneyArrivalTime(journey)]
        .map(formatClockTime)
        .join(' – '),
    ];
    return (
      <ListRow
        key={journey.id}
        title={`${from} → ${to}`}
        subtitle={joinCaptionParts(captionParts)}
        trailing={<Icon icon={Trash2} color="danger" />}
        accessibilityLabel={joinSpokenParts([
          t('saved.remove'),
          t('saved.spokenEnds', { from, to }),
          ...captionParts,
        ])}
        onPress={() => onSelect(journey)}
      />
    );
  }

  return (
    <DialogSheet
      title={t('journeyDetail.limit.title', {
        maxCount: MAX_SAVED_JOURNEY_COUNT,
      })}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('journeyDetail.limit.text')}</Text>
      <ListCard>{journeys.map(renderRow)}</ListCard>
    </DialogSheet>
  );
}
