// A day on which the phone app stays closed. The expected content is stated here, not generated.
import {
  createExpectedBoard,
  createExpectedJourney,
  type Moment,
} from './Moment';
import { STOPS } from './timetable';

function listTrams(...times: string[]): string[] {
  return times.map(time => `2 Nieuw Sloten ${time}`);
}

function listSprinters(...times: string[]): string[] {
  return times.map(time => `SPR Tiel ${time} 21 Dienstregeling`);
}

export const MOMENTS: Moment[] = [
  {
    time: '09:30',
    description:
      'At home, with a new position and background time on the phone',
    hasBackgroundTime: true,
    position: STOPS.home,
    journey: { departure: '10:10', isOpen: true },
    expected: {
      widget: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '09:30',
        lines: listTrams('09:45', '10:05', '10:25', '10:45'),
        disruptionCount: 1,
      }),
      glance: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '09:30',
        lines: listTrams('09:45', '10:05', '10:25'),
        disruptionCount: 1,
      }),
      journey: createExpectedJourney({
        updateText: '09:30',
        stepText: 'Intercity naar Nijmegen',
        countdownText: '40 min',
        platformText: 'Spoor 5',
        fallbackText: 'Gemist? 10:40 · aankomst 11:07',
      }),
    },
  },
  {
    time: '10:06',
    description:
      'At the station the open journey shows that its train is cancelled',
    position: STOPS.amsterdam,
    journey: { departure: '10:10', isOpen: true },
    expected: {
      widget: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '09:30',
        isStale: true,
        lines: listTrams('10:25', '10:45'),
        disruptionCount: 1,
      }),
      glance: createExpectedBoard({
        stopName: 'Amsterdam Centraal',
        updateText: '10:06',
        lines: [
          'IC Nijmegen 10:10 Rijdt niet',
          'IC Nijmegen 10:40 5',
          'IC Nijmegen 11:10 5',
        ],
        disruptionCount: 1,
      }),
      journey: createExpectedJourney({
        updateText: '10:06',
        warningText: 'Dit reisadvies vervalt',
        stepText: 'Intercity naar Nijmegen',
        platformText: 'Spoor 5',
        fallbackText: 'Gemist? 10:40 · aankomst 11:07',
      }),
    },
  },
  {
    time: '10:25',
    description:
      'Background time pushes a platform change without a request from the watch',
    hasBackgroundTime: true,
    position: STOPS.amsterdam,
    journey: { departure: '10:40', isOpen: false },
    expected: {
      widget: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '10:25',
        lines: listTrams('10:25', '10:45', '11:05', '11:25'),
        disruptionCount: 1,
      }),
      glance: createExpectedBoard({
        stopName: 'Amsterdam Centraal',
        updateText: '10:25',
        lines: [
          'IC Nijmegen 10:40 7a',
          'IC Nijmegen 11:10 5',
          'IC Nijmegen 11:40 5',
        ],
        disruptionCount: 1,
      }),
      journey: createExpectedJourney({
        updateText: '10:25',
        stepText: 'Intercity naar Nijmegen',
        countdownText: '15 min',
        platformText: 'Spoor 7a (was 5)',
        fallbackText: 'Gemist? 11:10 · aankomst 11:37',
      }),
    },
  },
  {
    time: '11:05',
    description:
      'On the train the position has expired, and it is time to get off',
    journey: { departure: '10:40', isOpen: true },
    expected: {
      widget: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '10:25',
        isStale: true,
        lines: listTrams('11:05', '11:25', '11:45'),
        disruptionCount: 1,
      }),
      glance: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '11:05',
        isFavourite: true,
        lines: listTrams('11:05', '11:25', '11:45'),
        disruptionCount: 1,
      }),
      journey: createExpectedJourney({
        updateText: '11:05',
        stepText: 'Uitstappen: Utrecht Centraal',
        countdownText: '2 min',
        isAlertDue: true,
      }),
    },
  },
  {
    time: '11:10',
    description: 'In another town the glance shows the stop there',
    hasBackgroundTime: true,
    position: STOPS.utrecht,
    expected: {
      widget: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '11:10',
        lines: listTrams('11:25', '11:45', '12:05', '12:25'),
        disruptionCount: 1,
      }),
      glance: createExpectedBoard({
        stopName: 'Utrecht Centraal',
        updateText: '11:10',
        lines: listSprinters('11:37', '12:07', '12:37'),
        disruptionCount: 1,
      }),
      journey: null,
    },
  },
  {
    time: '11:20',
    description: 'MOTIS is down, and the disruptions still refresh',
    hasBackgroundTime: true,
    isMotisDown: true,
    position: STOPS.utrecht,
    expected: {
      widget: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '11:10',
        hasRefreshError: true,
        lines: listTrams('11:25', '11:45', '12:05', '12:25'),
        disruptionCount: 2,
      }),
      glance: createExpectedBoard({
        stopName: 'Utrecht Centraal',
        updateText: '11:10',
        hasRefreshError: true,
        lines: listSprinters('11:37', '12:07', '12:37'),
        disruptionCount: 2,
      }),
      journey: null,
    },
  },
  {
    time: '11:45',
    description: 'The phone is out of reach, so the glance ages',
    hasBackgroundTime: true,
    isWatchOffline: true,
    expected: {
      widget: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '11:45',
        lines: listTrams('11:45', '12:05', '12:25', '12:45'),
        disruptionCount: 2,
      }),
      glance: createExpectedBoard({
        stopName: 'Utrecht Centraal',
        updateText: '11:10',
        isStale: true,
        hasRefreshError: true,
        lines: listSprinters('12:07', '12:37'),
        disruptionCount: 2,
      }),
      journey: null,
    },
  },
  {
    time: '11:55',
    description:
      'The position expires, and the favourite of the last state takes over',
    isWatchOffline: true,
    expected: {
      widget: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '11:45',
        lines: listTrams('12:05', '12:25', '12:45', '13:05'),
        disruptionCount: 2,
      }),
      glance: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '11:10',
        isFavourite: true,
        isStale: true,
        hasRefreshError: true,
        lines: listTrams('12:05', '12:25'),
        disruptionCount: 2,
      }),
      journey: null,
    },
  },
  {
    time: '14:00',
    description: 'Hours later no row and no count remains',
    isWatchOffline: true,
    expected: {
      widget: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '11:45',
        isStale: true,
        lines: ['Niet meer actueel'],
        disruptionCount: null,
      }),
      glance: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '11:10',
        isFavourite: true,
        isStale: true,
        hasRefreshError: true,
        lines: ['Niet meer actueel'],
        disruptionCount: null,
      }),
      journey: null,
    },
  },
  {
    time: '14:02',
    description:
      'The phone is back, and its push wins over the old glance reply',
    hasBackgroundTime: true,
    skipsGlanceRefresh: true,
    expected: {
      widget: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '14:02',
        lines: listTrams('14:05', '14:25', '14:45', '15:05'),
        disruptionCount: 2,
      }),
      glance: createExpectedBoard({
        stopName: 'Leidseplein',
        updateText: '14:02',
        isFavourite: true,
        lines: listTrams('14:05', '14:25', '14:45'),
        disruptionCount: 2,
      }),
      journey: null,
    },
  },
];
