import type { DisruptionSelection } from '../domain/disruptions/disruptionList';
import { getDisruptionCategory } from '../domain/disruptions/disruptions';
import { formatPeriod } from './formatPeriod';
import { joinSpokenParts } from './formatText';
import { i18n } from './i18n';

export interface DisruptionDescription {
  /** "Storing" */
  typeText: string;
  /** "Zwolle – Almelo", or the title of a calamity. */
  heading: string;
  /** "Geen treinen door een seinstoring" */
  summary: string | null;
  /** "Tussen Heino en Raalte" */
  locationText: string | null;
  periodText: string | null;
}

export function describeDisruption(
  selection: DisruptionSelection,
  now: number,
): DisruptionDescription {
  const { disruption, phase } = selection;
  const { title } = phase ?? disruption;
  const heading = disruption.section || title;
  const category = getDisruptionCategory(disruption, now);
  return {
    typeText: i18n.t(`disruptions.type.${category}`),
    heading,
    summary: title === heading ? null : title,
    locationText: phase?.location ?? null,
    periodText: formatPeriod(selection, now),
  };
}

export function formatSpokenDisruption({
  typeText,
  heading,
  summary,
  locationText,
  periodText,
}: DisruptionDescription): string {
  return joinSpokenParts([
    typeText,
    heading,
    summary,
    locationText,
    periodText,
  ]);
}

/** Returns the details of the selected phase as paragraphs, for a surface without a layout. */
export function formatDisruptionText({
  disruption,
  phase,
}: DisruptionSelection): string {
  return [
    phase && disruption.phases.length > 1 ? phase.text : disruption.text,
    phase?.alternativeTransport,
    phase?.additionalTravelTime,
    ...(phase?.advices ?? []),
    disruption.busStops
      .map(({ stationName, description }) => `${stationName}: ${description}`)
      .join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
