import { createLocalTime } from '../../src/domain/time/time';
import { getLocalMoment } from '../../src/domain/time/timeZone';
import type { Journey, StreetModes } from '../../src/domain/types';
import { getSampleLocation } from '../fakes/travel/sampleData';
import { planSavedJourney } from './journeysData';
import type { DayState } from './Scenario';

const HOME = 'Kerkstraat 1';
const WORK = 'Oudegracht 158';
const LEISURE_ADDRESS = 'Coolsingel 40';
/** A minute from Leidseplein, so that Nearby lists departures that can be caught. */
const POSITION_NEAR_HOME = { lat: 52.3645, lon: 4.8824 };
const FROM_HOME: StreetModes = { from: 'bike', to: 'walk' };
const TO_HOME: StreetModes = { from: 'walk', to: 'bike' };
const SATURDAY = 6;

/** Returns null at home. At each address, the commute card has a journey to show. */
function getCurrentAddress(now: number): string | null {
  const localTime = getLocalMoment(now);
  const hour = localTime.hour();
  if (hour < 12) {
    return null;
  }
  return localTime.isoWeekday() < SATURDAY && hour < 19
    ? WORK
    : LEISURE_ADDRESS;
}

/** None of them is active at `now`, since guidance would replace the commute card. */
function listSavedJourneys(now: number, address: string | null): Journey[] {
  function planDayJourney(
    dayOffset: number,
    hour: number,
    from: string,
    to: string,
  ): Journey {
    return planSavedJourney({
      fromLabel: from,
      toLabel: to,
      time: createLocalTime(now, dayOffset, { hour, minute: 0 }),
      saveTime: createLocalTime(now, Math.min(dayOffset, 0) - 1, {
        hour: 20,
        minute: 15,
      }),
      streetModes: from === HOME ? FROM_HOME : TO_HOME,
    });
  }
  // The sample works between Haarlem and Leiden are on this day.
  const saturdayOffset = SATURDAY - getLocalMoment(now).day() || 7;

  return [
    planDayJourney(-1, 17, 'Haarlem', HOME),
    ...(address ? [planDayJourney(0, 8, HOME, address)] : []),
    planDayJourney(1, 7, HOME, 'Padualaan 101'),
    planDayJourney(saturdayOffset, 13, HOME, 'Delft'),
    planDayJourney(saturdayOffset + 3, 9, HOME, 'Kurhaus'),
  ];
}

/** Where the commuter is at `now`, and the saved journeys of the days around it. */
export function createCommuterDay(now: number): DayState {
  const address = getCurrentAddress(now);
  return {
    position: address ? getSampleLocation(address) : POSITION_NEAR_HOME,
    savedJourneys: listSavedJourneys(now, address),
  };
}
