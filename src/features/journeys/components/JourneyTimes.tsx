import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../../components/ui';
import {
  calculateDelayMinutes,
  getDisplayedTime,
} from '../../../domain/time/time';
import type { Journey } from '../../../domain/types';
import { getPeriodTimes } from '../../../i18n/formatJourney';
import { formatClockTime } from '../../../i18n/formatTime';
import { formatDelay } from '../../../i18n/formatTransit';
import { preventLineBreaks } from '../../../i18n/formatText';

interface JourneyTimesProps extends Pick<TextProps, 'color'> {
  journey: Journey;
  variant?: 'headline' | 'caption';
  isCancelled?: boolean;
  /** Omits the delays. */
  isPast?: boolean;
}

/**
 * "10:07 +4 – 11:16": the planned times with their delays. An early time
 * replaces its planned time, since an arrow inside a range is ambiguous.
 */
export function JourneyTimes({
  journey,
  variant = 'headline',
  isCancelled,
  isPast,
  color,
}: JourneyTimesProps): ReactElement {
  const { departure, arrival } = getPeriodTimes(journey);

  function renderTime(
    plannedTime: string,
    expectedTime: string | null,
  ): ReactElement {
    const time = getDisplayedTime(plannedTime, expectedTime);
    const delay = formatDelay(calculateDelayMinutes(plannedTime, expectedTime));
    return (
      <>
        {formatClockTime(time)}
        {delay && !isCancelled && !isPast && (
          <Text
            variant={variant === 'headline' ? 'rowTitle' : variant}
            weight="bold"
            color="danger"
          >
            {preventLineBreaks(` ${delay}`)}
          </Text>
        )}
      </>
    );
  }

  return (
    <Text
      variant={variant}
      color={isCancelled ? 'captionText' : color}
      isTabular
      isStruckThrough={isCancelled}
    >
      {renderTime(...departure)}
      {' – '}
      {renderTime(...arrival)}
    </Text>
  );
}
