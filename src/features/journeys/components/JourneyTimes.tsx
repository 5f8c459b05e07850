import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../../components/ui';
import type { Journey } from '../../../domain/types';
import {
  formatTimeAndDelay,
  getPeriodTimes,
} from '../../../i18n/formatJourney';
import { preventLineBreaks } from '../../../i18n/formatText';

interface JourneyTimesProps extends Pick<TextProps, 'color'> {
  journey: Journey;
  variant?: 'headline' | 'caption';
  isCancelled?: boolean;
  /** Omits the delays. */
  hasEnded?: boolean;
}

/**
 * "10:07 +4 – 11:16": the planned times with their delays. An early time
 * replaces its planned time, since an arrow inside a range is ambiguous.
 */
export function JourneyTimes({
  journey,
  variant = 'headline',
  isCancelled,
  hasEnded,
  color,
}: JourneyTimesProps): ReactElement {
  const { departure, arrival } = getPeriodTimes(journey);

  function renderTime(
    plannedTime: string,
    expectedTime: string | null,
  ): ReactElement {
    const { timeText, delayText } = formatTimeAndDelay(
      plannedTime,
      expectedTime,
    );
    return (
      <>
        {timeText}
        {delayText && !isCancelled && !hasEnded && (
          <Text
            variant={variant === 'headline' ? 'rowTitle' : variant}
            weight="bold"
            color="danger"
          >
            {preventLineBreaks(` ${delayText}`)}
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
