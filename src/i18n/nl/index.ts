import { board } from './board';
import { common } from './common';
import { companion } from './companion';
import { contacts } from './contacts';
import { departures } from './departures';
import { device } from './device';
import { disruptions } from './disruptions';
import { guidance } from './guidance';
import { journeyDetail } from './journeyDetail';
import { journeys } from './journeys';
import { nearby } from './nearby';
import { places } from './places';
import { planner } from './planner';
import { saved } from './saved';
import { search } from './search';
import { settings } from './settings';
import { states } from './states';
import { time } from './time';
import { transit } from './transit';
import { trips } from './trips';

export const nl = {
  board,
  common,
  companion,
  contacts,
  departures,
  device,
  disruptions,
  guidance,
  journeyDetail,
  journeys,
  nearby,
  places,
  planner,
  saved,
  search,
  settings,
  states,
  time,
  transit,
  trips,
} as const;
