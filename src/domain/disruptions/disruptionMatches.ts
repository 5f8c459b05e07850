import { removeDuplicates } from '../collections';
import { getLegArrivalTime, getLegDepartureTime } from '../journeys/leg';
import { HOUR_MS } from '../time/time';
import type {
  AffectedSection,
  Disruption,
  DisruptionPhase,
  Journey,
  TrainType,
  TransitLeg,
} from '../types';
import { parseTimespan, type TimeRange } from './disruptions';
import {
  findPassageTimes,
  hasHighSpeedRun,
  isSameStation,
  type NamedStation,
} from './trainRoute';

/** A listed disruption without a reliable end is assumed to last this much longer. */
const ASSUMED_DURATION_MS = 3 * HOUR_MS;

/** Matches the category and operator of a train. An unknown category is not excluded. */
const TRAIN_PATTERNS: Record<TrainType, RegExp> = {
  all: /^/,
  international: /^(ICE|Euro|Nightjet)|international/i,
  highSpeed: /direct|^Euro|international/i,
  intercity: /^(?!Sprinter|Stoptrein)/i,
  stopping: /^(?!Intercity|ICE|Euro|Nightjet)/i,
};

/** The part of an entry that affects a journey or a station. */
export interface DisruptionMatch {
  disruption: Disruption;
  phase: DisruptionPhase;
  section: AffectedSection;
}

/** One section during one timespan. */
export interface Restriction extends TimeRange {
  match: DisruptionMatch;
}

function getAssumedEndTime(
  { type, endKind }: Disruption,
  endTime: number,
  now: number,
): number {
  if (type === 'works') {
    return endTime;
  }
  const minEndTime = now + ASSUMED_DURATION_MS;
  if (endTime === Infinity || endTime <= now) {
    return minEndTime;
  }
  return endKind === 'lowerBound' ? Math.max(endTime, minEndTime) : endTime;
}

/**
 * Lists what has not ended at `now`: disruptions before works, each in order of time.
 * `listTime` is the time at which the source listed `disruptions`.
 */
export function listRestrictions(
  disruptions: Disruption[],
  now: number,
  listTime: number = now,
): Restriction[] {
  const restrictions = disruptions
    .filter(({ isResolved }) => !isResolved)
    .flatMap(disruption => {
      const timespans = disruption.phases.flatMap(phase =>
        phase.timespans.map(timespan => ({
          phase,
          ...parseTimespan(timespan),
        })),
      );
      const lastEndTime = Math.max(...timespans.map(({ endTime }) => endTime));
      return timespans.flatMap(({ phase, startTime, endTime }) =>
        phase.sections.map(section => ({
          match: { disruption, phase, section },
          startTime: Math.max(startTime, now),
          endTime:
            endTime === lastEndTime
              ? getAssumedEndTime(
                  disruption,
                  endTime,
                  Math.max(startTime, listTime),
                )
              : endTime,
        })),
      );
    });
  const getRank = ({ match }: Restriction): number =>
    Number(match.disruption.type === 'works');
  return restrictions
    .filter(({ endTime }) => endTime > now)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || first.startTime - second.startTime,
    );
}

function overlapsRange(restriction: Restriction, range: TimeRange): boolean {
  return (
    range.endTime >= restriction.startTime &&
    range.startTime < restriction.endTime
  );
}

function selectMatches(restrictions: Restriction[]): DisruptionMatch[] {
  return removeDuplicates(
    restrictions.map(({ match }) => match),
    ({ disruption }) => disruption.id,
  );
}

export function listTrainsAhead(
  { legs }: Pick<Journey, 'legs'>,
  now: number,
): TransitLeg[] {
  return legs.flatMap(leg =>
    leg.mode === 'train' && getLegArrivalTime(leg) >= now ? leg : [],
  );
}

function hasTrainType(leg: TransitLeg, section: AffectedSection): boolean {
  const trainName = `${leg.trainCategory ?? ''} ${leg.operator ?? ''}`;
  return (
    TRAIN_PATTERNS[section.trainType].test(trainName) ||
    (section.trainType === 'highSpeed' && hasHighSpeedRun(leg, section))
  );
}

function filterLegRestrictions(
  restrictions: Restriction[],
  leg: TransitLeg,
): Restriction[] {
  const legTimes = {
    startTime: getLegDepartureTime(leg),
    endTime: getLegArrivalTime(leg),
  };
  return restrictions.filter(restriction => {
    const { section } = restriction.match;
    const passageTimes =
      overlapsRange(restriction, legTimes) &&
      hasTrainType(leg, section) &&
      findPassageTimes(leg, section);
    return passageTimes && overlapsRange(restriction, passageTimes);
  });
}

/** Returns the entries on whose section a train of `journey` has yet to run. */
export function findJourneyMatches(
  restrictions: Restriction[],
  journey: Pick<Journey, 'legs'>,
  now: number,
): DisruptionMatch[] {
  const legRestrictions = listTrainsAhead(journey, now).flatMap(leg =>
    filterLegRestrictions(restrictions, leg),
  );
  return selectMatches(
    restrictions.filter(restriction => legRestrictions.includes(restriction)),
  );
}

/**
 * A station is concerned when it lies in the affected section or ends its line.
 * International sections list every station that their trains pass without calling.
 */
function concernsStation(
  { disruption, section }: DisruptionMatch,
  station: NamedStation,
): boolean {
  const isLineEnd = disruption.section
    .split(/ – |, /)
    .some(name => [name, `${name} Centraal`].includes(station.name));
  return (
    section.trainType !== 'international' &&
    (isLineEnd || section.stations.some(item => isSameStation(item, station)))
  );
}

export function findStationMatches(
  restrictions: Restriction[],
  station: NamedStation,
  range: TimeRange,
): DisruptionMatch[] {
  return selectMatches(
    restrictions.filter(
      restriction =>
        overlapsRange(restriction, range) &&
        concernsStation(restriction.match, station),
    ),
  );
}
