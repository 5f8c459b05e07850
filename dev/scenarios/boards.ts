import { ProviderError } from '../../src/services/ProviderError';
import type { BoardRequest } from '../../src/services/TravelProvider';
import type { Board, Departure, LineDirection } from '../../src/domain/types';
import type { FakeServices } from '../fakes/createFakeServices';
import { DISCONNECT_STEP } from './commonSteps';
import { COMMUTER } from './commuter';
import { createBoardLink, FULL_FAVOURITES } from './departures';
import type { Scenario } from './Scenario';

const BOARD = { ...COMMUTER, link: createBoardLink('leidseplein') };
const STATION = { ...COMMUTER, link: createBoardLink('utrecht-centraal') };
const NIGHT_BUS: LineDirection = {
  mode: 'bus',
  line: 'N84',
  destination: 'Amstelveen Busstation',
};
const TRAMS_TO_STATION = ['2', '12'].map((line): LineDirection => ({
  mode: 'tram',
  line,
  destination: 'Centraal Station',
}));
const OPEN_BOARDING_POINTS = [
  { press: 'Meer opties' },
  { press: /^Waar stap ik in/ },
];

function createFilteredUserData(
  lineFilter: LineDirection[],
): Scenario['userData'] {
  return { favourites: [{ ...COMMUTER.userData.favourites[0], lineFilter }] };
}

export function overrideBoards(
  changeBoard: (board: Board, request: BoardRequest) => Board,
): (services: FakeServices) => void {
  return ({ travelProvider }) => {
    const { getDepartures } = travelProvider;
    travelProvider.getDepartures = async request =>
      changeBoard(await getDepartures(request), request);
  };
}

/** Changes every row whose destination is a key of `changes`. */
function overrideRows(
  changes: Record<string, Partial<Departure>>,
): (services: FakeServices) => void {
  return overrideBoards(board => ({
    ...board,
    departures: board.departures.map(row => ({
      ...row,
      ...changes[row.destination],
    })),
  }));
}

export const boardScenarios: Scenario[] = [
  {
    ...BOARD,
    name: 'board',
    description: 'A bus and tram stop with every kind of row',
    expectedText: 'Rijdt niet',
  },
  {
    ...BOARD,
    name: 'boardConditions',
    description: 'A skipped stop, a shortened run and a compulsory reservation',
    configure: overrideRows({
      Azartplein: {
        destination: 'Weesperplein',
        plannedDestination: 'Azartplein',
      },
      Amstelstation: { cancelled: true, isSkipped: true },
      'Aalsmeer Busstation': { isReservationRequired: true },
    }),
    expectedText: 'Stopt hier niet',
  },
  {
    ...BOARD,
    name: 'boardOwnLines',
    description: 'A favourite that opens with two chosen directions',
    userData: createFilteredUserData(TRAMS_TO_STATION),
    expectedText: /^Tram 12 naar Centraal Station/,
  },
  {
    ...BOARD,
    name: 'boardLineFilter',
    description: 'Choosing lines; night bus N84 is chosen but not running',
    userData: createFilteredUserData([NIGHT_BUS, ...TRAMS_TO_STATION]),
    steps: [{ press: /^Lijnen en richtingen/ }],
    expectedText: 'Geen rit binnen een uur',
  },
  {
    ...BOARD,
    name: 'boardEmptyLines',
    description: 'The chosen line does not run',
    userData: createFilteredUserData([NIGHT_BUS]),
    expectedText: 'Geen vertrekken van deze lijnen',
  },
  {
    ...BOARD,
    name: 'boardStartTimeSheet',
    description: 'Choosing another start time',
    steps: [{ press: 'Tijdstip, Nu' }],
    expectedText: 'Toon ritten vanaf nu',
  },
  {
    ...BOARD,
    name: 'boardTomorrow',
    description: 'A board that starts tomorrow',
    steps: [
      { press: 'Tijdstip, Nu' },
      { press: 'Morgen' },
      { press: /^Toon ritten vanaf morgen/ },
    ],
    expectedText: /^Tram 7 naar Azartplein, morgen om/,
  },
  {
    ...STATION,
    name: 'boardStation',
    description: 'A station with its buses and trams in one list',
    expectedText: /^via\s/,
  },
  {
    ...STATION,
    name: 'boardTrains',
    description:
      'Trains with a platform change, a cancellation and a shortened run',
    configure: overrideRows({
      'Amsterdam Centraal': { platform: '7', plannedPlatform: '5' },
      Tiel: { cancelled: true },
      "'s-Hertogenbosch": {
        destination: 'Geldermalsen',
        plannedDestination: "'s-Hertogenbosch",
      },
    }),
    steps: [{ press: 'Trein' }],
    expectedText: /^via\s/,
  },
  {
    ...STATION,
    name: 'boardCallPicker',
    description: 'Choosing a station at which the train must call',
    steps: [{ press: 'Stopt in…' }],
    expectedText: 'Amsterdam Amstel',
  },
  {
    ...STATION,
    name: 'boardCallNotFound',
    description: 'No train calls at the typed station',
    steps: [
      { press: 'Stopt in…' },
      { type: 'Groningen', into: 'Zoek een station' },
    ],
    expectedText: /^Het komende uur stopt daar geen trein/,
  },
  {
    ...STATION,
    name: 'boardCallFilter',
    description: 'Only the trains that call at Amsterdam Amstel',
    steps: [
      { press: 'Stopt in…' },
      { type: 'amstel', into: 'Zoek een station' },
      { press: 'Amsterdam Amstel' },
    ],
    expectedText: 'Stopt in Amsterdam Amstel',
  },
  {
    ...STATION,
    name: 'boardArrivals',
    description: 'Arrivals at a station',
    steps: [{ press: 'Aankomst' }],
    expectedText: /^Intercity uit/,
  },
  {
    ...BOARD,
    name: 'boardNotice',
    description: 'Notices about the stop and about one line',
    link: createBoardLink('vijzelgracht'),
    steps: [{ press: '2 meldingen' }],
    expectedText: /De lift naar het metroperron/,
  },
  {
    ...BOARD,
    name: 'boardOptions',
    description: 'The options of a stop',
    steps: [{ press: 'Meer opties' }],
    expectedText: 'Plan naar deze halte',
  },
  {
    ...BOARD,
    name: 'boardBoardingPoints',
    description: 'The boarding points on a map, each with its lines',
    steps: OPEN_BOARDING_POINTS,
    expectedText: /^Perron B, Tram 2 naar Centraal Station/,
  },
  {
    ...BOARD,
    name: 'boardBoardingPointsWithoutMap',
    description: 'The boarding points in a build without a Maps key',
    configure(services) {
      services.MapView = null;
    },
    steps: OPEN_BOARDING_POINTS,
    expectedText: /^Perron B, Tram 2 naar Centraal Station/,
  },
  {
    ...BOARD,
    name: 'boardEnd',
    description: 'The last departures of the timetable',
    configure: overrideBoards(board => ({
      ...board,
      departures: board.departures.slice(0, 3),
      endTime: null,
    })),
    expectedText: 'Er staan geen latere ritten in de dienstregeling.',
  },
  {
    ...BOARD,
    name: 'boardLaterRowsFailed',
    description: 'Only the request for later rows fails',
    configure: overrideBoards((board, { startTime }) => {
      if (startTime !== null) {
        throw new ProviderError('server', 'The scenario fails each later page');
      }
      return { ...board, departures: board.departures.slice(0, 2) };
    }),
    expectedText: 'Latere ritten zijn niet geladen.',
  },
  {
    ...BOARD,
    name: 'boardFavouriteRemoved',
    description: 'The undo toast',
    steps: [{ waitFor: 'Rijdt niet' }, { press: 'Verwijderen uit favorieten' }],
    expectedText: 'Ongedaan maken',
  },
  {
    ...BOARD,
    name: 'boardFavouriteLimit',
    description: 'The star is rejected at 20 favourites',
    userData: { favourites: FULL_FAVOURITES },
    steps: [{ press: 'Toevoegen aan favorieten' }],
    expectedText: /^Je hebt al 20 favorieten/,
  },
  {
    ...BOARD,
    name: 'boardLoading',
    description: 'A board without a response',
    configure: services => services.travelProvider.setResponseMode('pending'),
    expectedText: 'Bezig met laden',
  },
  {
    ...BOARD,
    name: 'boardEmpty',
    description: 'A stop without departures',
    configure: services => services.travelProvider.setResponseMode('empty'),
    expectedText: 'Geen vertrekken',
  },
  {
    ...BOARD,
    name: 'boardEmptyMode',
    description: 'A mode without departures',
    configure: services => services.travelProvider.setResponseMode('empty'),
    steps: [{ press: 'Bus' }],
    expectedText: 'Geen vertrekken voor deze vervoerswijze',
  },
  {
    ...BOARD,
    name: 'boardTimeout',
    description: 'The first request timed out',
    configure: services => services.travelProvider.setResponseMode('timeout'),
    expectedText: 'Het duurt te lang',
  },
  {
    ...BOARD,
    name: 'boardOffline',
    description: 'Cached rows under the Offline banner',
    steps: [{ waitFor: 'Amstelstation' }, DISCONNECT_STEP],
    expectedText: /^Offline · gegevens van/,
  },
];
