// Entries in the wire format of Disruptions v3, for tests and the fake provider.
import { parseDisruptionsResponse } from '../../src/api/disruptions/parseDisruptionsResponse';
import type {
  Coordinates,
  Disruption,
  TransitLeg,
} from '../../src/domain/types';
import {
  createIsoTime,
  createTransitLeg,
  createTripStop,
  parseTestTime,
} from './factories';

const STATION_COORDINATES: Record<string, [lat: number, lng: number]> = {
  Alkmaar: [52.6378, 4.7397],
  'Amsterdam Amstel': [52.3465, 4.9176],
  'Amsterdam Centraal': [52.3789, 4.9004],
  Assen: [52.9917, 6.5708],
  Breukelen: [52.1703, 4.9906],
  'Den Helder': [52.9556, 4.7611],
  'Eindhoven Centraal': [51.4433, 5.4814],
  Franeker: [53.1822, 5.5486],
  Geldrop: [51.4197, 5.5506],
  Gouda: [52.0175, 4.7044],
  Groningen: [53.2106, 6.5647],
  Haarlem: [52.3878, 4.6383],
  'Harlingen Haven': [53.1747, 5.4108],
  Heerhugowaard: [52.6697, 4.8236],
  Hillegom: [52.3025, 4.5658],
  Leeuwarden: [53.1958, 5.7922],
  'Leiden Centraal': [52.1661, 4.4817],
  Maarssen: [52.1353, 5.0336],
  Meppel: [52.6908, 6.1975],
  'Rotterdam Centraal': [51.925, 4.4689],
  Schagen: [52.7853, 4.8053],
  'Schiphol Airport': [52.3094, 4.7619],
  'Utrecht Centraal': [52.0894, 5.11],
  Voorhout: [52.2244, 4.4844],
  Weert: [51.2486, 5.7036],
  Woerden: [52.085, 4.8936],
  Zwolle: [52.5047, 6.0919],
};

export function getStationCoordinates(name: string): Coordinates {
  const [lat, lon] = STATION_COORDINATES[name];
  return { lat, lon };
}

/** A train from 10:00 to 10:27 that calls at the stations in between at 10:15. */
export function createTrainLeg(
  [fromName, ...laterNames]: string[],
  overrides: Partial<TransitLeg> = {},
): TransitLeg {
  const toName = laterNames[laterNames.length - 1];
  return createTransitLeg({
    fromName,
    toName,
    from: { stopId: fromName, ...getStationCoordinates(fromName) },
    to: { stopId: toName, ...getStationCoordinates(toName) },
    stops: laterNames.slice(0, -1).map(name =>
      createTripStop({
        name,
        coordinates: getStationCoordinates(name),
        time: createIsoTime('10:15'),
      }),
    ),
    ...overrides,
  });
}

/** A station that STATION_COORDINATES lacks has no coordinate. */
export function createWireSection(stationNames: string[]): object {
  return {
    stations: stationNames.map(name => {
      const [lat, lng] = STATION_COORDINATES[name] ?? [];
      return lat === undefined ? { name } : { name, coordinate: { lat, lng } };
    }),
  };
}

export interface WireEntryOptions extends Record<string, unknown> {
  stationNames?: string[];
  /** The default sentence of each period. */
  situation?: string;
  periods?: [start: string, end?: string, situation?: string][];
  advices?: string[];
}

/** Every other option replaces the wire field of that name. */
export function createWireEntry({
  stationNames = ['Utrecht Centraal', 'Woerden', 'Gouda'],
  situation = `Door een seinstoring: tussen ${stationNames[0]} en ${stationNames.at(-1)} rijden er minder treinen.`,
  periods = [['2027-01-08T09:12:00+0100']],
  advices = [],
  ...fields
}: WireEntryOptions = {}): object {
  const title = [...new Set([stationNames[0], stationNames.at(-1)])].join(
    ' - ',
  );
  return {
    id: title,
    type: 'DISRUPTION',
    isActive: true,
    title: `${title}.`,
    start: periods.at(0)?.[0],
    end: periods.at(-1)?.[1],
    timespans: periods.map(([start, end, label = situation]) => ({
      start,
      end,
      situation: { label },
      advices,
    })),
    publicationSections: [{ section: createWireSection(stationNames) }],
    ...fields,
  };
}

export function createWireWorks({
  stationNames = ['Zwolle', 'Meppel'],
  ...options
}: WireEntryOptions): object {
  return createWireEntry({
    type: 'MAINTENANCE',
    isActive: false,
    stationNames,
    situation: `Door werkzaamheden: tussen ${stationNames[0]} en ${stationNames.at(-1)} rijden er bussen.`,
    ...options,
  });
}

/** Returns `alternativeTransportTimespans` for the whole period of an entry. */
export function createWireTransport(
  label: string,
  descriptionsByStation: Record<string, string> = {},
): object[] {
  const location = Object.entries(descriptionsByStation).map(
    ([name, description]) => ({ station: { name }, description }),
  );
  return [{ alternativeTransport: { label, location } }];
}

/** Converts one entry, active or not, as the adapter does at 09:58. */
export function parseWireEntry(entry: object): Disruption {
  return parseDisruptionsResponse(
    [{ ...entry, isActive: true }],
    parseTestTime('09:58'),
  ).disruptions[0];
}
