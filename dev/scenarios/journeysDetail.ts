import { MAX_SAVED_JOURNEY_COUNT } from '../../src/domain/limits';
import {
  createDetailOptions,
  createStaySeatedJourney,
  overrideRefreshedLeg,
  SAMPLE_JOURNEYS,
} from './journeysData';
import { RESULTS_LINK } from './journeysResults';
import type { Scenario, ScenarioStep } from './Scenario';

const { imminent, missedTransfer, cancelled, tightTransfer, yesterday } =
  SAMPLE_JOURNEYS;

/** Opens SAMPLE_JOURNEYS.imminent from the results of RESULTS_LINK. */
export const OPEN_RESULT: ScenarioStep = { press: /^Vertrek 10:03/ };
export const OPEN_ALTERNATIVES: ScenarioStep = {
  press: 'Bekijk alternatieven',
};
export const MAX_SAVED_JOURNEYS = Array.from(
  { length: MAX_SAVED_JOURNEY_COUNT },
  (_, index) => ({
    ...yesterday,
    id: `journey-${index}`,
    from: {
      ...yesterday.from,
      label: `Zuidplein ${index + 1}`,
      lat: yesterday.from.lat + index / 1000,
    },
  }),
);

const DETOUR_NOTICE = {
  title: 'Omleiding door werkzaamheden',
  text: 'Tram 2 rijdt een andere route. Houd rekening met extra reistijd.',
};

export const detailScenarios: Scenario[] = [
  {
    name: 'journeyDetail',
    description: 'An unsaved journey over its route map',
    link: RESULTS_LINK,
    steps: [OPEN_RESULT, { waitFor: /^Gemist\?/ }],
    expectedText: 'Bewaar en volg',
  },
  {
    name: 'journeyJustSaved',
    description: 'The confirmation after saving',
    link: RESULTS_LINK,
    steps: [OPEN_RESULT, { press: 'Bewaar en volg' }],
    expectedText: /^Reis bewaard/,
  },
  {
    ...createDetailOptions(imminent),
    name: 'journeyStopsAndNotice',
    description: 'An operator notice and expanded intermediate stops',
    configure: overrideRefreshedLeg(0, { notices: [DETOUR_NOTICE] }),
    steps: [{ press: /^4 tussenstops/ }],
    expectedText: DETOUR_NOTICE.title,
  },
  {
    ...createDetailOptions(imminent),
    name: 'journeyReturn',
    description: 'The return, planned with one tap',
    steps: [{ press: 'Plan de terugreis' }],
    expectedText: 'Snelste',
  },
  {
    ...createDetailOptions(createStaySeatedJourney()),
    name: 'journeyStaySeated',
    description: 'A vehicle that continues as another line',
    expectedText: 'Blijf zitten',
  },
  {
    ...createDetailOptions(tightTransfer),
    name: 'journeyTightTransfer',
    description: 'A delay leaves 1 minute for the transfer',
    expectedText: /^Krappe overstap/,
  },
  {
    ...createDetailOptions(missedTransfer),
    name: 'journeyMissedTransfer',
    description: 'A delay breaks the transfer',
    expectedText: 'Bekijk alternatieven',
  },
  {
    ...createDetailOptions(cancelled),
    name: 'journeyCancelled',
    description: 'The only train does not run',
    expectedText: 'Dit reisadvies vervalt',
  },
  {
    ...createDetailOptions(imminent),
    name: 'journeySkippedStop',
    description: 'The tram skips the boarding stop',
    configure: overrideRefreshedLeg(0, { isFromSkipped: true }),
    expectedText: 'Stopt niet in Prinsengracht',
  },
  {
    ...createDetailOptions(imminent),
    name: 'journeyOffline',
    description: 'The stored copy without a connection',
    isOffline: true,
    expectedText: /^Offline · gegevens van/,
  },
  {
    name: 'journeySaveLimit',
    description: 'Saving a 51st journey',
    link: RESULTS_LINK,
    userData: { savedJourneys: MAX_SAVED_JOURNEYS },
    steps: [OPEN_RESULT, { press: 'Bewaar en volg' }],
    expectedText: 'Je hebt al 50 reizen bewaard',
  },
  {
    name: 'journeyNotFound',
    description: 'A link to a journey that was removed',
    link: createDetailOptions(imminent).link,
    expectedText: 'Reis niet gevonden',
  },
  {
    ...createDetailOptions(missedTransfer),
    name: 'alternatives',
    description: 'Journeys from the stop of the missed transfer',
    steps: [OPEN_ALTERNATIVES],
    expectedText: 'Uitstappen bij Rotterdam Centraal',
  },
  {
    ...createDetailOptions(missedTransfer),
    name: 'alternativesEmpty',
    description: 'The provider finds no alternative',
    steps: [
      { waitFor: 'Bekijk alternatieven' },
      { run: ({ travelProvider }) => travelProvider.setResponseMode('empty') },
      OPEN_ALTERNATIVES,
    ],
    expectedText: 'Terug naar je reis',
  },
  {
    ...createDetailOptions(missedTransfer),
    name: 'alternativeApplied',
    description: 'The recovered journey, with undo',
    steps: [OPEN_ALTERNATIVES, { press: /^Vertrek 10:46/ }],
    expectedText: 'Je reis is aangepast',
  },
];
