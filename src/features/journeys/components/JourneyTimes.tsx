import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../../components/ui';
import { calculateDelayMinutes, getEffectiveTime } from '../../../domain/time';
import type { Journey } from '../../../domain/types';
import { formatClockTime } from '../../../i18n/formatTime';
import { formatDelay } from '../../../i18n/formatTransit';

interface JourneyTimesProps extends Pick<TextProps, 'color'> {
  journey: Journey;
  variant?: 'headline' | 'caption';
  isCancelled?: boolean;
  /** Omits the deviations. */
  isPast?: boolean;
}

/** "10:07 +4 – 11:16": the planned times, each followed by its deviation. */
export function JourneyTimes({
  journey: { departure, arrival, legs },
  variant = 'headline',
  isCancelled,
  isPast,
  color,
}: JourneyTimesProps): ReactElement {
  function renderDeviation(
    plannedTime: string,
    expectedTime: string | null,
  ): ReactElement | null {
    const delayMinutes = calculateDelayMinutes(plannedTime, expectedTime);
    if (isCancelled || isPast || delayMinutes === 0) {
      return null;
    }
    const text =
      formatDelay(delayMinutes) ??
      `→ ${formatClockTime(getEffectiveTime(plannedTime, expectedTime))}`;
    return (
      <Text
        variant={variant === 'headline' ? 'rowTitle' : variant}
        weight="bold"
        color={delayMinutes > 0 ? 'danger' : 'captionText'}
      >
        {` ${text}`}
      </Text>
    );
  }

  return (
    <Text
      variant={variant}
      color={isCancelled ? 'captionText' : color}
      isTabular
      isStruckThrough={isCancelled}
    >
      {formatClockTime(Date.parse(departure))}
      {renderDeviation(departure, legs[0].depExpected)}
      {` – ${formatClockTime(Date.parse(arrival))}`}
      {renderDeviation(arrival, legs[legs.length - 1].arrExpected)}
    </Text>
  );
}
