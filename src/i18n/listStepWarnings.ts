import type { JourneyStep } from '../domain/guidance/journeySteps';
import {
  getJourneyStatus,
  listJourneyStatuses,
  type JourneyStatus,
} from '../domain/journeys/journeyStatus';
import { isTransitLeg } from '../domain/journeys/leg';
import type { Journey, WalkingSpeed } from '../domain/types';
import {
  createConditionTags,
  createStatusTag,
  type StatusTag,
} from './formatJourneyStatus';

/** The statuses of its leg that each kind of step shows, most serious first. */
const STATUS_KINDS_BY_STEP_KIND: Record<
  JourneyStep['kind'],
  JourneyStatus['kind'][]
> = {
  depart: [],
  board: ['cancelled', 'boardingSkipped', 'missedTransfer', 'tightTransfer'],
  staySeated: ['cancelled'],
  alight: ['cancelled', 'alightingSkipped'],
  arrive: [],
};

/** Returns the warnings about `step` itself, most serious first. */
export function listStepWarnings(
  { legs }: Journey,
  step: JourneyStep,
  walkingSpeed: WalkingSpeed,
): StatusTag[] {
  const statuses = listJourneyStatuses(legs, walkingSpeed).filter(
    ({ legIndex }) => legIndex === step.legIndex,
  );
  const statusTags = STATUS_KINDS_BY_STEP_KIND[step.kind]
    .flatMap(statusKind => statuses.filter(({ kind }) => kind === statusKind))
    .map(createStatusTag);
  return step.kind === 'board' || step.kind === 'staySeated'
    ? [...statusTags, ...createConditionTags(step.leg)]
    : statusTags;
}

/** Returns the warnings about `step`, then the most serious one about a later leg. */
export function listInstructionWarnings(
  journey: Journey,
  step: JourneyStep,
  walkingSpeed: WalkingSpeed,
  now: number,
): StatusTag[] {
  const status = getJourneyStatus(journey.legs, now, walkingSpeed);
  // A reservation cannot wait until the traveller is at the stop.
  const firstLeg = step.kind === 'depart' && journey.legs.find(isTransitLeg);
  return [
    ...listStepWarnings(journey, step, walkingSpeed),
    ...(firstLeg ? createConditionTags(firstLeg) : []),
    ...(status && status.legIndex > step.legIndex
      ? [createStatusTag(status)]
      : []),
  ];
}
