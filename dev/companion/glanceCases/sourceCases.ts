import {
  createPlace,
  DELFT,
  GRONINGEN,
  moveNorth,
} from '../../../src/api/motis/__tests__/motisFactories';
import type { Favourite, LineDirection } from '../../../src/domain/types';
import {
  createWireEntry,
  createWireWorks,
} from '../../testing/disruptionFactories';
import { createFavourite } from '../../testing/factories';
import { BUS, createCase, createRow } from './caseFactories';
import type { GlanceCase } from './recordGlanceCase';

const market = createPlace({
  stopId: 'nl_markt+1',
  name: 'Delft, Markt',
  modes: ['BUS'],
  ...moveNorth(DELFT, 600),
});

function createFavourites(...lineFilter: LineDirection[]): Favourite[] {
  return [
    createFavourite({
      stopId: 'nl_delft',
      stopName: 'Delft',
      kind: 'station',
      ...moveNorth(DELFT, 20),
      lineFilter,
    }),
  ];
}

export const SOURCE_CASES: GlanceCase[] = [
  createCase('the nearest stop, with a foreign copy and a stop without modes', {
    position: moveNorth(DELFT, 500),
    responses: {
      nearbyStops: [
        createPlace(),
        {
          ...market,
          stopId: 'de_1',
          name: 'DELFT Markt',
          ...moveNorth(DELFT, 520),
        },
        {
          ...market,
          stopId: 'nl_2',
          name: 'Remise',
          modes: [],
          ...moveNorth(DELFT, 500),
        },
        market,
      ],
      'board/nl_markt+1': {
        place: market,
        stopTimes: [createRow('10:00', BUS, market)],
      },
    },
  }),
  createCase('no stop within 1 km', { position: moveNorth(DELFT, 1050) }),
  createCase('no position', {
    position: null,
    favourites: createFavourites(),
    rows: [createRow('10:00')],
  }),
  createCase('no position and no favourite', { position: null }),
  createCase("a favourite's line filter", {
    favourites: createFavourites(
      { mode: 'bus', line: '64', destination: 'Tanthof' },
      { mode: 'train', line: 'SPR', destination: null },
    ),
    rows: [
      createRow('10:00', { ...BUS, directionId: '0' }),
      createRow('10:01', { ...BUS, directionId: '0', headsign: 'Voorhof' }),
      createRow('10:02', { ...BUS, directionId: '1', headsign: 'IKEA' }),
      createRow('10:03', { displayName: 'Sprinter' }),
      createRow('10:04'),
    ],
  }),
  createCase('a stop id that now denotes another stop', {
    responses: {
      'board/nl_delft': { place: createPlace(GRONINGEN), stopTimes: [] },
    },
  }),
  createCase('a stop that is gone', {
    responses: {
      'board/nl_delft': { place: { name: 'center', ...DELFT }, stopTimes: [] },
    },
  }),
  createCase('a station with a new id, whose page has only buses', {
    responses: {
      'board/nl_delft': {
        place: { name: 'center', ...DELFT },
        stopTimes: [
          createRow('10:00', BUS, {
            name: 'Delft, Busstation',
            ...moveNorth(DELFT, 200),
          }),
        ],
      },
    },
  }),
  createCase('a board without a valid row', { rows: [{}] }),
  createCase('MOTIS is down', {
    favourites: createFavourites(),
    responses: {
      nearbyStops: undefined,
      'board/nl_delft': undefined,
      disruptions: [createWireEntry()],
    },
  }),
  createCase('the disruptions that count', {
    responses: {
      disruptions: [
        createWireEntry(),
        createWireEntry({ id: 'over', phase: { id: '4' } }),
        createWireEntry({ id: 'inactive', isActive: false }),
        createWireEntry({
          id: 'tonight',
          periods: [['2027-01-08T22:00:00+0100']],
        }),
        createWireWorks({ isActive: true }),
        { id: 'storm', type: 'CALAMITY', title: 'Storm', priority: 'PRIO_1' },
        {
          id: 'notice',
          type: 'CALAMITY',
          title: 'Mededeling',
          priority: 'PRIO_3',
        },
      ],
    },
  }),
  createCase('an invalid disruption beside works', {
    responses: { disruptions: [{}, createWireWorks({ isActive: true })] },
  }),
  createCase('the disruptions are down', {
    responses: { disruptions: undefined },
  }),
];
