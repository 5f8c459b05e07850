import { countRemainingStops } from '../domain/guidance/guidance';
import type { JourneyStep } from '../domain/guidance/journeySteps';
import {
  getJourneyStatus,
  listJourneyStatuses,
  type JourneyStatus,
} from '../domain/journeys/journeyStatus';
import {
  getLegArrivalTime,
  getLegDepartureTime,
  isTransitLeg,
} from '../domain/journeys/leg';
import { getFallback } from '../domain/recovery/fallbacks';
import type {
  Fallback,
  Journey,
  Leg,
  StreetLeg,
  TransitLeg,
  WalkingSpeed,
} from '../domain/types';
import { formatTimeUntil, getArrivalPlatformFields } from './formatJourney';
import { createStatusTag, type StatusTag } from './formatJourneyStatus';
import { formatLegEndName, formatStreetLegParts } from './formatLeg';
import {
  joinCaptionParts,
  lowercaseFirstLetter,
  preventLineBreaks,
} from './formatText';
import {
  formatClockTime,
  formatDuration,
  getCountdownMinutes,
} from './formatTime';
import {
  formatConditions,
  formatLineDestination,
  formatLineName,
  formatPlatform,
  type PlatformFields,
} from './formatTransit';
import { i18n } from './i18n';

/** The wording of a step that holds at any time. */
export interface StepText {
  text: string;
  caption: string | null;
  platform: PlatformFields | null;
}

export interface GuidanceText {
  title: string;
  /** The platform to board at, which belongs beside `title`. */
  platform?: PlatformFields;
  caption: string;
}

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

/** "Loop naar station Delft", since many stations have the name of their town. */
function formatStreetInstruction(
  leg: StreetLeg,
  nextMode: Leg['mode'] | undefined,
): string {
  const name = formatLegEndName(leg, 'to');
  const needsPrefix = nextMode === 'train' && !/station|centraal/i.test(name);
  return i18n.t(`guidance.goTo.${leg.mode}`, {
    name: needsPrefix ? i18n.t('guidance.station', { name }) : name,
  });
}

export function describeStep(step: JourneyStep): StepText {
  const { kind, leg } = step;
  const name = formatLegEndName(leg, 'to');
  switch (kind) {
    case 'depart':
    case 'arrive':
      return {
        text:
          kind === 'depart'
            ? formatStreetInstruction(leg, step.nextMode)
            : i18n.t('guidance.arriveAt', { name }),
        caption: joinCaptionParts(formatStreetLegParts(leg)),
        platform: null,
      };
    case 'board':
      return {
        text: formatLineDestination(leg, leg.direction),
        caption: i18n.t('guidance.from', { name: leg.fromName }),
        platform: leg,
      };
    case 'staySeated':
      return {
        text: i18n.t('transit.staySeated'),
        caption: i18n.t('guidance.continuesAs', {
          name: leg.fromName,
          line: formatLineDestination(leg, leg.direction),
        }),
        platform: null,
      };
    case 'alight':
      return {
        text: i18n.t('guidance.alightAt', { name }),
        caption: null,
        platform: getArrivalPlatformFields(leg),
      };
  }
}

function formatLowercasePlatform(fields: PlatformFields): string {
  return preventLineBreaks(lowercaseFirstLetter(formatPlatform(fields) ?? ''));
}

/** "Instappen over 4 min · spoor 5" */
export function formatGuidanceTitle({ title, platform }: GuidanceText): string {
  return joinCaptionParts([
    title,
    platform && formatLowercasePlatform(platform),
  ]);
}

/** "Instappen over 4 min" or "Nu instappen" */
function formatStepTitle(
  kind: Exclude<JourneyStep['kind'], 'staySeated'>,
  time: number,
  now: number,
): string {
  return (kind === 'board' || kind === 'alight') &&
    getCountdownMinutes(time, now) === 0
    ? i18n.t(`guidance.${kind}Now`)
    : i18n.t(`guidance.${kind}`, { countdown: formatTimeUntil(time, now) });
}

function describeAlighting(leg: TransitLeg, now: number): GuidanceText {
  const stopCount = countRemainingStops(leg, now);
  const time = getLegArrivalTime(leg);
  const name = joinCaptionParts([
    leg.toName,
    formatClockTime(time),
    formatLowercasePlatform(getArrivalPlatformFields(leg)),
  ]);
  return stopCount > 1
    ? {
        title: i18n.t('guidance.alightAfterStops', { stopCount }),
        caption: name,
      }
    : {
        title: formatStepTitle('alight', time, now),
        caption: i18n.t('guidance.nextStop', { name }),
      };
}

/** Returns what to do at `now`, for the step that is next. */
export function describeInstruction(
  step: JourneyStep,
  now: number,
): GuidanceText {
  const { kind, leg, time } = step;
  const { text, caption } = describeStep(step);
  switch (kind) {
    case 'depart':
    case 'arrive':
      return {
        title: formatStepTitle(kind, time, now),
        caption: formatStreetInstruction(leg, step.nextMode),
      };
    case 'board':
      return {
        title: formatStepTitle(kind, time, now),
        platform: leg,
        caption: [text, caption].join('\n'),
      };
    case 'staySeated':
      return { title: text, caption: caption ?? '' };
    case 'alight':
      return describeAlighting(leg, now);
  }
}

export function describeBlockingStatus(status: JourneyStatus): GuidanceText {
  if (status.kind !== 'missedTransfer') {
    return {
      title: i18n.t('guidance.status.journeyCancelled'),
      caption: createStatusTag(status).label,
    };
  }
  return {
    title: i18n.t('guidance.status.missedTransfer'),
    caption: i18n.t('guidance.status.missedTransferCause', {
      duration: formatDuration(-status.transfer.spareMinutes),
      line: formatLineName(status.leg),
      stopName: status.leg.fromName,
    }),
  };
}

export function createConditionTags(leg: TransitLeg): StatusTag[] {
  return formatConditions(leg).map(({ text, severity }) => ({
    label: text,
    severity,
  }));
}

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

/**
 * Returns the parts of "Gemist? 10:26 · aankomst 11:05" for the vehicle `missedLeg`.
 * `difference` names the line and the stop of the connection when they are other ones.
 */
export function describeFallbackConnection(
  { legs }: Fallback,
  missedLeg: TransitLeg,
): {
  question: string;
  departure: string;
  difference: string;
  arrival: string;
} {
  const lastLeg = legs[legs.length - 1];
  const leg = legs.find(isTransitLeg);
  const differences = leg && [
    formatLineName(leg) !== formatLineName(missedLeg) && formatLineName(leg),
    leg.fromName !== missedLeg.fromName &&
      i18n.t('guidance.from', { name: leg.fromName }),
  ];
  return {
    question: i18n.t('guidance.fallback.question'),
    departure: leg
      ? formatClockTime(getLegDepartureTime(leg))
      : i18n.t('guidance.fallback.walk'),
    difference: differences?.filter(Boolean).join(' ') ?? '',
    arrival: i18n.t('guidance.arrival', {
      time: formatClockTime(getLegArrivalTime(lastLeg)),
    }),
  };
}

/** "Gemist? 10:26 · aankomst 11:05" or "Laatste verbinding"; null for a step without a fallback. */
export function formatStepFallback(
  journey: Journey,
  step: JourneyStep,
): string | null {
  const fallback = getFallback(journey, step.legIndex);
  if (step.kind !== 'board' || fallback === null) {
    return null;
  }
  if (fallback.isLastConnection) {
    return i18n.t('guidance.fallback.lastConnection');
  }
  const { question, departure, difference, arrival } =
    describeFallbackConnection(fallback, step.leg);
  return joinCaptionParts([`${question} ${departure}`, difference, arrival]);
}
