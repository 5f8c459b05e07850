interface TripIdParts {
  /** The service date, as YYYYMMDD. */
  startDate: string;
  feedTag: string;
  gtfsTripId: string;
}

// YYYYMMDD_HH:MM_feedTag_gtfsTripId. The hour can exceed 23, and the GTFS trip
// id can contain underscores.
const TRIP_ID_PATTERN = /^(\d{8})_\d+:\d\d_([^_]*)_(.+)$/;

/** Splits a MOTIS trip id. Returns null for an id of another format. */
export function parseTripId(tripId: string): TripIdParts | null {
  const match = TRIP_ID_PATTERN.exec(tripId);
  return (
    match && { startDate: match[1], feedTag: match[2], gtfsTripId: match[3] }
  );
}
