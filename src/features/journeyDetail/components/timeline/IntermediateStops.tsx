import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RailStroke } from '../../../../components/transit';
import type { TripStop } from '../../../../domain/types';
import { formatStopRestriction } from '../../../../i18n/formatTransit';
import { StopRow } from './StopRow';

interface IntermediateStopsProps {
  stops: TripStop[];
  stroke: RailStroke;
  isPassed: boolean;
}

export function IntermediateStops({
  stops,
  stroke,
  isPassed,
}: IntermediateStopsProps): ReactElement[] {
  const { t } = useTranslation();
  return stops.map((stop, index) => {
    const restriction = formatStopRestriction(stop);
    return (
      <StopRow
        key={index}
        name={stop.name}
        plannedTime={stop.time}
        expectedTime={stop.expectedTime}
        cancellationText={stop.cancelled ? t('transit.skipped') : null}
        tag={restriction ? { label: restriction } : undefined}
        isPassed={isPassed}
        isIntermediate
        nodeColor={stroke.color}
        strokeAbove={stroke}
        strokeBelow={stroke}
      />
    );
  });
}
