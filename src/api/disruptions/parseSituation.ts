// A timespan names its sections only in its generated Dutch sentence.
import { capitalizeFirstLetter } from '../../domain/search/text';

/** "tussen Heino en Raalte rijden er geen treinen" */
export interface SituationClause {
  /** "tussen Heino en Raalte" */
  location: string;
  /** The two ends, or the one station that is the subject. */
  stationNames: string[];
  isOneWay: boolean;
  /** "rijden er geen treinen" */
  effect: string;
}

interface Situation {
  title: string;
  /** Empty when the sentence has an unknown form. */
  clauses: SituationClause[];
}

const SENTENCE_PATTERN = /^(?:([^:]+): )?(.+?)(?: (door .+))?$/;
const CLAUSE_SEPARATOR = /(?: en|[,.;]) (?=tussen |van,? )/i;
const CLAUSE_PATTERN =
  /^(van(?:, via)? en naar (.+?)|van (.+?) naar (.+?)|tussen (.+?) en (.+?)) ((?:rijden|rijdt|is|zijn|kunnen|gebruik) .+)$/i;
const MAX_SENTENCE_LENGTH = 1000;

/** Rewrites a sentence so that its location precedes its effect. The first matching pattern applies. */
const WORD_ORDERS: [RegExp, string][] = [
  [
    /^(Door [^:]+?) rijden er (tussen .+?) ((?:geen|minder|\w*bussen)\b.*)/,
    '$1: $2 rijden er $3',
  ],
  [/^(Door [^:]+?) rijden er (.+?) (tussen .+)/, '$1: $3 rijden er $2'],
  [/^Er rijden (.+?) (tussen .+?)( door .+)?$/, '$2 rijden er $1$3'],
];

/** Turns an inverted clause into a heading. The first matching pattern applies. */
const EFFECT_HEADINGS: [RegExp, string][] = [
  [/^(rijden er bussen|rijdt een bus)$/, 'bussen in plaats van treinen'],
  [/^rijden er (op de hogesnelheidslijn) (.+)/, '$2 $1'],
  [/^is de (.+) aangepast en rijden er (.+)/, 'aangepaste $1 en $2'],
  [/^is de (.+?) aangepast.*/, 'aangepaste $1'],
  [/^is er (.+) en rijden er (.+)/, '$1 en $2'],
  [/^(?:rijden|rijdt|is|zijn) er (.+)/, '$1'],
  [/^rijden (?:de )?(.+) (een andere route)$/, '$1 rijden $2'],
  [/^rijdt (.+) niet$/, '$1 rijdt niet'],
  [/^kunnen .+ stoppen$/, 'treinen stoppen niet'],
  [/^zijn de beperkingen .+/, 'de beperkingen zijn voorbij'],
  [/^gebruik .+/, '$&'],
];

function matchSentence(sentence: string): RegExpExecArray | null {
  const order = WORD_ORDERS.find(([pattern]) => pattern.test(sentence));
  return SENTENCE_PATTERN.exec(order ? sentence.replace(...order) : sentence);
}

function parseClause(text: string): SituationClause | null {
  const match = CLAUSE_PATTERN.exec(text);
  return (
    match && {
      location: match[1].replace(/^./, letter => letter.toLowerCase()),
      stationNames: match.slice(2, 7).filter(Boolean),
      isOneWay: match[3] !== undefined,
      effect: match[7],
    }
  );
}

function formatEffect({ effect }: SituationClause): string | null {
  const heading = EFFECT_HEADINGS.find(([pattern]) => pattern.test(effect));
  return heading ? effect.replace(...heading) : null;
}

/**
 * "Door een seinstoring: tussen A en B rijden er geen treinen" has the title "Geen
 * treinen door een seinstoring". A sentence of an unknown form is its own title.
 */
export function parseSituation(sentence: string): Situation {
  const [, leadingCause, body = '', trailingCause] =
    (sentence.length <= MAX_SENTENCE_LENGTH && matchSentence(sentence)) || [];
  const clauses = body.split(CLAUSE_SEPARATOR).map(parseClause);
  if (!clauses.every(clause => clause !== null)) {
    return { title: sentence, clauses: [] };
  }
  const effects = new Set(clauses.map(formatEffect));
  if (effects.has(null)) {
    return { title: sentence, clauses };
  }
  const cause = (leadingCause ?? trailingCause ?? '').replace(/^./, letter =>
    letter.toLowerCase(),
  );
  const title = `${[...effects].join(', ')} ${cause}`.trim();
  return { title: capitalizeFirstLetter(title), clauses };
}
