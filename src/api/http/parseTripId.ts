export interface TripIdParts {
  /** The service date, as YYYYMMDD. */
  startDate: string;
  /** The first departure, as HH:MM. */
  startTime: string;
  feedTag: string;
  gtfsTripId: string;
}

// YYYYMMDD_HH:MM_feedTag_gtfsTripId. The hour can exceed 23, and the GTFS trip
// id can contain underscores.
const TRIP_ID_PATTERN = /^(\d{8})_(\d+:\d\d)_([^_]*)_(.+)$/;

/** Splits a MOTIS trip id. Returns null for an id of another format. */
export function parseTripId(tripId: string): TripIdParts | null {
  const match = TRIP_ID_PATTERN.exec(tripId);
  return (
    match && {
      startDate: match[1],
      startTime: match[2],
      feedTag: match[3],
      gtfsTripId: match[4],
    }
  );
}
