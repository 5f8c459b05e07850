import type { ReactElement } from 'react';
import { TagList, type TagProps } from '../../../components/ui';
import { isTransitLeg } from '../../../domain/journeys/leg';
import type { Journey } from '../../../domain/types';
import { BoardingLine } from './BoardingLine';
import { LegBar } from './LegBar';

interface JourneyOutlineProps {
  journey: Journey;
  tags: TagProps[];
  isOffline: boolean;
  isDimmed?: boolean;
}

/** The rows that a result and the commute share: the legs, the first boarding and tags. */
export function JourneyOutline({
  journey: { legs },
  tags,
  isOffline,
  isDimmed,
}: JourneyOutlineProps): ReactElement {
  const boardingLeg = legs.find(isTransitLeg);
  return (
    <>
      <LegBar legs={legs} mutedLegCount={isDimmed ? legs.length : 0} />
      {boardingLeg && <BoardingLine leg={boardingLeg} isOffline={isOffline} />}
      <TagList tags={tags} />
    </>
  );
}
