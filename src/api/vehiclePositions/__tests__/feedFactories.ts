import { transit_realtime } from 'gtfs-realtime-bindings';

export const TRIP_ID = '20270108_09:40_nl-OpenOV_284349180';

export function createVehicle(overrides = {}) {
  return {
    trip: { tripId: '284349180', startDate: '20270108' },
    position: { latitude: 52.25, longitude: 4.75 },
    ...overrides,
  };
}

export function encodeFeed(vehicles: object[], feedTime: number) {
  return transit_realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0', timestamp: feedTime / 1000 },
    entity: vehicles.map((vehicle, index) => ({ id: String(index), vehicle })),
  }).finish();
}
