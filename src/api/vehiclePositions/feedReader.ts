// Reads the parts of a GTFS-Realtime FeedMessage that the app uses.
import Pbf from 'pbf';

// Field numbers from gtfs-realtime.proto.
const FEED_FIELDS = { header: 1, entity: 2 };
const HEADER_FIELDS = { timestamp: 3 };
const ENTITY_FIELDS = { vehicle: 4 };
const VEHICLE_FIELDS = { trip: 1, position: 2, timestamp: 5 };
const TRIP_FIELDS = { tripId: 1, startTime: 2, startDate: 3 };
const POSITION_FIELDS = { latitude: 1, longitude: 2, bearing: 3 };

export interface FeedVehicle {
  startDate?: string;
  startTime?: string;
  lat?: number;
  lon?: number;
  bearing?: number;
  epochSeconds?: number;
}

interface FeedHeader {
  epochSeconds: number;
}

function readHeaderField(field: number, header: FeedHeader, pbf: Pbf): void {
  if (field === HEADER_FIELDS.timestamp) {
    header.epochSeconds = pbf.readVarint();
  }
}

function readTripField(field: number, vehicle: FeedVehicle, pbf: Pbf): void {
  if (field === TRIP_FIELDS.startDate) {
    vehicle.startDate = pbf.readString();
  } else if (field === TRIP_FIELDS.startTime) {
    vehicle.startTime = pbf.readString();
  }
}

function readPositionField(
  field: number,
  vehicle: FeedVehicle,
  pbf: Pbf,
): void {
  if (field === POSITION_FIELDS.latitude) {
    vehicle.lat = pbf.readFloat();
  } else if (field === POSITION_FIELDS.longitude) {
    vehicle.lon = pbf.readFloat();
  } else if (field === POSITION_FIELDS.bearing) {
    vehicle.bearing = pbf.readFloat();
  }
}

function readVehicleField(field: number, vehicle: FeedVehicle, pbf: Pbf): void {
  if (field === VEHICLE_FIELDS.trip) {
    pbf.readMessage(readTripField, vehicle);
  } else if (field === VEHICLE_FIELDS.position) {
    pbf.readMessage(readPositionField, vehicle);
  } else if (field === VEHICLE_FIELDS.timestamp) {
    vehicle.epochSeconds = pbf.readVarint();
  }
}

/**
 * Moves `pbf` to the content of the next length-delimited `field` before `end`
 * and returns the content's end offset. An absent field has empty content.
 */
function seekField(pbf: Pbf, field: number, end: number): number {
  while (pbf.pos < end) {
    const tag = pbf.readVarint();
    if (tag >> 3 === field) {
      return pbf.readVarint() + pbf.pos;
    }
    pbf.skip(tag);
  }
  return pbf.pos;
}

function equalsBytes(
  pbf: Pbf,
  end: number,
  expectedBytes: Uint8Array,
): boolean {
  if (end - pbf.pos !== expectedBytes.length) {
    return false;
  }
  // Trip ids share their first digits, so the comparison starts at the end.
  let index = expectedBytes.length - 1;
  while (index >= 0 && pbf.buf[pbf.pos + index] === expectedBytes[index]) {
    index -= 1;
  }
  return index < 0;
}

function encodeUtf8(text: string): Uint8Array {
  const writer = new Pbf();
  writer.writeString(text);
  return new Pbf(writer.finish()).readBytes();
}

/** Returns the header's timestamp, or 0. Throws unless `bytes` is a complete feed. */
export function readFeedEpochSeconds(bytes: Uint8Array): number {
  const pbf = new Pbf(bytes);
  const headerEnd = seekField(pbf, FEED_FIELDS.header, bytes.length);
  if (headerEnd === pbf.pos || headerEnd > bytes.length) {
    throw new Error('FeedMessage.header is missing or truncated');
  }
  const header = pbf.readFields(
    readHeaderField,
    { epochSeconds: 0 },
    headerEnd,
  );
  while (pbf.pos < bytes.length) {
    pbf.skip(pbf.readVarint());
  }
  if (pbf.pos !== bytes.length) {
    throw new Error(`FeedMessage is truncated at byte ${bytes.length}`);
  }
  return header.epochSeconds;
}

/** Decodes the vehicles of one trip. Other entities cost no allocation. */
export function readTripVehicles(
  bytes: Uint8Array,
  gtfsTripId: string,
): FeedVehicle[] {
  const tripIdBytes = encodeUtf8(gtfsTripId);
  const pbf = new Pbf(bytes);
  const vehicles: FeedVehicle[] = [];
  while (pbf.pos < pbf.length) {
    const entityEnd = seekField(pbf, FEED_FIELDS.entity, pbf.length);
    const vehicleEnd = seekField(pbf, ENTITY_FIELDS.vehicle, entityEnd);
    const vehicleStart = pbf.pos;
    const tripEnd = seekField(pbf, VEHICLE_FIELDS.trip, vehicleEnd);
    const tripIdEnd = seekField(pbf, TRIP_FIELDS.tripId, tripEnd);
    if (equalsBytes(pbf, tripIdEnd, tripIdBytes)) {
      // Pbf.readFloat ignores the byteOffset of a view, so the bytes are copied.
      const copy = new Uint8Array(bytes.subarray(vehicleStart, vehicleEnd));
      vehicles.push(new Pbf(copy).readFields(readVehicleField, {}));
    }
    pbf.pos = entityEnd;
  }
  return vehicles;
}
