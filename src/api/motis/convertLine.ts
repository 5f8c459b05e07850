import { capitalizeFirstLetter, normalizeText } from '../../domain/search/text';
import type { Line } from '../../domain/types';
import type { MotisLine } from './schemas';

type TrainLine = Pick<Line, 'line' | 'trainCategory'>;

// A category precedes the categories whose name is a prefix of its own.
const TRAIN_CATEGORIES = [
  { line: 'ICD', trainCategory: 'Intercity direct' },
  { line: 'IC', trainCategory: 'Intercity' },
  { line: 'SPR', trainCategory: 'Sprinter' },
  { line: 'ST', trainCategory: 'Stoptrein' },
  { line: 'SNT', trainCategory: 'Sneltrein' },
  { line: 'ICE', trainCategory: 'ICE' },
  { line: 'ECD', trainCategory: 'Eurocity Direct' },
  { line: 'EC', trainCategory: 'EuroCity' },
  { line: 'EST', trainCategory: 'Eurostar' },
  { line: 'NJ', trainCategory: 'Nightjet' },
  { line: 'ES', trainCategory: 'European Sleeper' },
];

/** Matches "RE 19" and "S85". A longer number is a train number. */
const TRAIN_LINE_CODE_PATTERN = /^[A-Z]{1,3}( ?\d{1,2})?\b/;

/** Matches "Stopbus ipv trein", "Treinvervangend vervoer", "NS-bus" and "SEV RE19". */
const REPLACEMENT_BUS_PATTERN =
  /\b(i ?p ?v|in plaats van) (de )?trein|trein ?vervang|vervangend|^ns ?(snel|stop)?bus|\bsev\b|ersatzverkehr/;

function getReplacementBusLine(name: string): TrainLine {
  const kind = /(snel|stop|pendel)bus/.exec(name.toLowerCase())?.[0] ?? 'bus';
  return { line: 'BUS', trainCategory: capitalizeFirstLetter(kind) };
}

function getTrainLine(name: string, tripId: string): TrainLine {
  // An added train has no name, but its id can end with "IFF:IC:303533".
  const label = name || (/IFF:([A-Z]+):/.exec(tripId)?.[1] ?? '');
  const words = `${normalizeText(label.replace(/\d/g, ' '))} `;
  const category = TRAIN_CATEGORIES.find(
    ({ line, trainCategory }) =>
      words.startsWith(`${trainCategory.toLowerCase()} `) ||
      words.startsWith(`${line.toLowerCase()} `),
  );
  const lineCode = TRAIN_LINE_CODE_PATTERN.exec(label)?.[0] ?? '';
  return category ?? { line: lineCode.replace(' ', ''), trainCategory: null };
}

export function convertLine(motisLine: MotisLine): Line {
  const { mode, tripId, displayName, routeShortName, routeColor } = motisLine;
  const name =
    [displayName, routeShortName].find(text => text && text !== '?') ?? '';
  const lineColor =
    routeColor && /^[0-9a-f]{6}$/i.test(routeColor)
      ? `#${routeColor.toUpperCase()}`
      : null;
  const line: Line = {
    mode,
    lineColor,
    line: name,
    trainCategory: null,
    isReplacementBus:
      mode === 'bus' && REPLACEMENT_BUS_PATTERN.test(normalizeText(name)),
    isReservationRequired: motisLine.reservation === 'COMPULSORY',
  };
  if (line.isReplacementBus) {
    return { ...line, ...getReplacementBusLine(name) };
  }
  return mode === 'train' ? { ...line, ...getTrainLine(name, tripId) } : line;
}
