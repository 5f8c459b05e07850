import { useMemo, useState } from 'react';
import type { JourneyProgress } from '../../../domain/guidance/journeyProgress';
import { getTransitKey } from '../../../domain/journeys/journey';
import type { Journey } from '../../../domain/types';
import { getStepFocus, type MapFocus } from '../journeyMapModel';

/** The current step, the whole journey, or the index of a leg. */
type MapTarget = 'step' | 'journey' | number;

export interface MapFraming {
  focus: MapFocus | null;
  cameraKey: string;
  /** What the map's button frames; null when the map shows that already. */
  resetTarget: 'step' | 'journey' | null;
  selectTarget: (target: MapTarget) => void;
  markAsMoved: () => void;
}

function getTargetFocus(
  { legs }: Journey,
  progress: JourneyProgress | null,
  target: MapTarget,
): MapFocus | null {
  if (typeof target === 'number') {
    return { startIndex: target, endIndex: target + 1 };
  }
  return target === 'step' && progress ? getStepFocus(legs, progress) : null;
}

/** A choice of the traveller lasts until the step or the journey changes. */
export function useMapFraming(
  journey: Journey,
  progress: JourneyProgress | null,
): MapFraming {
  const stepKey = JSON.stringify([
    getTransitKey(journey),
    journey.legs.length,
    getTargetFocus(journey, progress, 'step'),
  ]);
  const defaultChoice = {
    stepKey,
    target: 'step' as MapTarget,
    selectionCount: 0,
    isMoved: false,
  };
  const [lastChoice, setChoice] = useState(defaultChoice);
  const choice = lastChoice.stepKey === stepKey ? lastChoice : defaultChoice;
  const { target, selectionCount, isMoved } = choice;
  const focus = useMemo(
    () => getTargetFocus(journey, progress, target),
    [journey, progress, target],
  );

  function getResetTarget(): MapFraming['resetTarget'] {
    if (progress) {
      return target === 'step' && !isMoved ? 'journey' : 'step';
    }
    return focus || isMoved ? 'journey' : null;
  }

  return {
    focus,
    cameraKey: `${stepKey}-${selectionCount}`,
    resetTarget: getResetTarget(),
    selectTarget: nextTarget =>
      setChoice({
        ...defaultChoice,
        target: nextTarget,
        selectionCount: selectionCount + 1,
      }),
    markAsMoved: () => setChoice({ ...choice, isMoved: true }),
  };
}
