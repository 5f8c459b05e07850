import { capitalizeFirstLetter, normalizeText } from '../../domain/search/text';
import type { Line } from '../../domain/types';
import { cleanFeedText } from './feedText';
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
const REPLACEMENT_NAME_PATTERN =
  /\b(i ?p ?v|in plaats van|vervangt) (de )?(\w*trein|sprinter|intercity|ic\b)|trein ?vervang|^ns ?(snel|stop)?bus|\bsev\d*\b|ersatz(verkehr|bus)/;

/** Matches "Snelbus" and "Vervangend vervoer", which replace a train only on a rail route. */
const BUS_NAME_PATTERN = /\b(snel|stop|pendel)?bus\b|vervang(end vervoer|bus)/i;

/** The extended GTFS route type of a rail replacement bus. */
const REPLACEMENT_ROUTE_TYPE = 714;

function getReplacementBusLine(name: string): TrainLine {
  const kind = /(snel|stop|pendel)bus/.exec(name.toLowerCase())?.[0] ?? 'bus';
  return { line: 'BUS', trainCategory: capitalizeFirstLetter(kind) };
}

/** Returns "350" for "Bus 350 (20021)". The badge has its own mode icon. */
function getLineNumber(name: string): string {
  return name.replace(
    /^(bus|tram|metro|lijn) (?=[a-z]{0,2} ?\d|[a-z]$)| \(\d+\)$/gi,
    '',
  );
}

function getTrainLine(name: string, tripId: string): TrainLine {
  // An added train has no name, but its id can end with "IFF:IC:303533".
  const label = name || (/IFF:([A-Z]+):/.exec(tripId)?.[1] ?? '');
  const words = `${normalizeText(label.replace(/\d/g, ' '))} `
    .replace(/^ns /, '')
    .replace(/^(ic|ec) direct /, '$1d ');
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
  const name = cleanFeedText(
    [displayName, routeShortName].find(text => text && text !== '?') ?? '',
  );
  const line = {
    mode,
    lineColor:
      routeColor && /^[0-9a-f]{6}$/i.test(routeColor)
        ? `#${routeColor.toUpperCase()}`
        : null,
    isReplacementBus:
      motisLine.routeType === REPLACEMENT_ROUTE_TYPE ||
      REPLACEMENT_NAME_PATTERN.test(normalizeText(name)) ||
      (mode === 'train' && BUS_NAME_PATTERN.test(name)),
    isReservationRequired: motisLine.reservation === 'COMPULSORY',
  };
  if (line.isReplacementBus) {
    // A feed can list the bus under the mode of the train that it replaces.
    return mode === 'bus' || mode === 'train'
      ? { ...line, mode: 'bus', ...getReplacementBusLine(name) }
      : { ...line, line: '', trainCategory: null };
  }
  return mode === 'train'
    ? { ...line, ...getTrainLine(name, tripId) }
    : { ...line, line: getLineNumber(name), trainCategory: null };
}
