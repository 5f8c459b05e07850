import { isSamePosition } from '../../domain/places/geometry';
import { usesCurrentLocation } from '../../domain/planning/planForm';
import type { JourneySearch } from '../../domain/types';
import type { PositionErrorKind } from '../../services/device';
import type { DataLayer } from '../DataLayer';
import { fetchResponse } from '../providerQuery';
import { resolveEnd } from './journeyPlan';
import { createPositionQuery, type PlanPosition } from './positionQuery';

export type SearchErrorKind = PositionErrorKind | 'sameEnds';

/** The search cannot become a request. */
export class JourneySearchError extends Error {
  readonly kind: SearchErrorKind;

  constructor(kind: SearchErrorKind) {
    super(`Cannot resolve the journey search: ${kind}`);
    this.name = 'JourneySearchError';
    this.kind = kind;
  }
}

async function fetchPosition(dataLayer: DataLayer): Promise<PlanPosition> {
  const query = { ...createPositionQuery(dataLayer), refreshIntervalMs: 0 };
  const { position, errorKind } = (await fetchResponse(dataLayer, query)).value;
  if (position === null) {
    throw new JourneySearchError(errorKind);
  }
  return position;
}

/**
 * Returns the device position, or null when `search` does not use it. Rejects with
 * a JourneySearchError without a position, or when the two ends are the same.
 */
export async function fetchSearchPosition(
  dataLayer: DataLayer,
  search: JourneySearch,
): Promise<PlanPosition | null> {
  const position = usesCurrentLocation(search)
    ? await fetchPosition(dataLayer)
    : null;
  const from = resolveEnd(search.from, position);
  if (isSamePosition(from, resolveEnd(search.to, position))) {
    throw new JourneySearchError('sameEnds');
  }
  return position;
}
