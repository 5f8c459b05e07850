import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { memo, type ReactElement } from 'react';
import type { TagProps } from '../../../components/ui';
import type { DisruptionMatch } from '../../../domain/disruptions/disruptionMatches';
import { getJourneyDepartureTime } from '../../../domain/journeys/journey';
import { getNightEndTime } from '../../../domain/journeys/night';
import { hasFirstVehicleDeparted } from '../../../domain/planning/journeyList';
import type { ResultRow } from '../../../domain/planning/resultRows';
import { capitalizeFirstLetter } from '../../../domain/search/text';
import type { Journey } from '../../../domain/types';
import { formatTimeUntil } from '../../../i18n/formatJourney';
import {
  formatDate,
  formatDuration,
  formatRelativeDay,
  getCountdownMinutes,
} from '../../../i18n/formatTime';
import { i18n } from '../../../i18n/i18n';
import { createDisruptionTag } from '../../disruptions';
import { JourneyCard, JourneyListHeading } from '../../journeys';

function listRowTags(row: ResultRow, now: number): TagProps[] {
  const time = getJourneyDepartureTime(row.journey);
  const tags: (TagProps | false)[] = [
    row.lateMinutes > 0 && {
      label: i18n.t('journeys.late', {
        duration: formatDuration(row.lateMinutes),
      }),
      severity: 'danger',
    },
    row.isLastOfNight && {
      label: i18n.t(
        getNightEndTime(time) === getNightEndTime(now)
          ? 'journeys.results.lastTonight'
          : 'journeys.results.lastThatNight',
      ),
      severity: 'warning',
      icon: Moon,
    },
    row.isLatestInTime && {
      label: i18n.t('journeys.results.latestInTime'),
      severity: 'success',
    },
    row.isFastest && {
      label: i18n.t('journeys.results.fastest'),
      severity: 'primary',
    },
    row.isNext &&
      getCountdownMinutes(time, now) !== null && {
        label: i18n.t('journeys.depart', { time: formatTimeUntil(time, now) }),
      },
    hasFirstVehicleDeparted(row.journey, now) && {
      label: i18n.t('journeys.results.departed'),
    },
  ];
  return tags.filter(tag => tag !== false);
}

function NightDivider({
  row,
  now,
}: {
  row: ResultRow;
  now: number;
}): ReactElement {
  const time = getJourneyDepartureTime(row.journey);
  const dayNames = new Set([formatRelativeDay(time, now), formatDate(time)]);
  const day = capitalizeFirstLetter([...dayNames].join(', '));
  const gap = i18n.t('journeys.results.nightGap', {
    duration: formatDuration(row.nightGapMinutes),
  });
  return <JourneyListHeading icon={Sunrise} title={day} detail={gap} />;
}

interface ResultListItemProps extends ResultRow {
  disruptions: DisruptionMatch[];
  now: number;
  isOffline: boolean;
  onPress: (journey: Journey) => void;
}

export const ResultListItem = memo(function ResultListItem({
  disruptions,
  now,
  isOffline,
  onPress,
  ...row
}: ResultListItemProps): ReactElement {
  const disruptionTag = createDisruptionTag(disruptions);
  return (
    <>
      {row.nightGapMinutes > 0 && <NightDivider row={row} now={now} />}
      <JourneyCard
        journey={row.journey}
        now={now}
        extraTags={[
          ...(disruptionTag ? [disruptionTag] : []),
          ...listRowTags(row, now),
        ]}
        isOffline={isOffline}
        isDimmed={
          row.lateMinutes > 0 || hasFirstVehicleDeparted(row.journey, now)
        }
        onPress={onPress}
      />
    </>
  );
});
