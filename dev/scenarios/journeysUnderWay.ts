import { isTransitLeg } from '../../src/domain/journeys/leg';
import { ProviderError } from '../../src/services/ProviderError';
import { createSavedJourney, SAMPLE_JOURNEYS } from './journeysData';
import type { Scenario } from './Scenario';
import {
  BIKE_JOURNEY,
  createUnderWayOptions,
  injectVehicleDeviation,
  VEHICLE_INDEXES,
} from './underWayData';

const { imminent, missedTransfer, cancelled } = SAMPLE_JOURNEYS;

export const CONDITIONS_JOURNEY = {
  ...imminent,
  legs: imminent.legs.map(leg =>
    isTransitLeg(leg) && leg.mode === 'train'
      ? {
          ...leg,
          isReservationRequired: true,
          direction: 'Arnhem Centraal',
          plannedDestination: 'Nijmegen',
        }
      : leg,
  ),
};

export const underWayScenarios: Scenario[] = [
  {
    ...createUnderWayOptions('09:58', BIKE_JOURNEY),
    name: 'journeyWithBike',
    description:
      'A bike ride with its streets, and a fallback at each boarding',
    position: BIKE_JOURNEY.from,
    expectedText: /^Gemist\?/,
  },
  {
    ...createUnderWayOptions('09:58', BIKE_JOURNEY),
    name: 'journeyStepSelected',
    description: 'A tapped bike ride on the map, with every street',
    steps: [{ press: /min fietsen/ }],
    expectedText: /Nieuwezijds Voorburgwal$/,
  },
  {
    ...createUnderWayOptions(
      '23:50',
      createSavedJourney('Woerden', 'Utrecht Centraal', '00:00', 1),
    ),
    name: 'journeyLastConnection',
    description: 'No connection follows that night',
    expectedText: 'Laatste verbinding',
  },
  {
    ...createUnderWayOptions('08:30'),
    name: 'journeyFallbacksLoading',
    description: 'The detail shows before its fallbacks',
    configure: ({ travelProvider }) =>
      travelProvider.setResponseMode('pending'),
    expectedText: 'Volgende verbinding zoeken…',
  },
  {
    ...createUnderWayOptions('10:11'),
    name: 'journeyUnderWay',
    description: 'The stops of the tram count down',
    position: { lat: 52.3712, lon: 4.8902 },
    steps: [{ waitFor: /^Gemist\?/ }],
    expectedText: /^Uitstappen over/,
  },
  {
    ...createUnderWayOptions('10:17'),
    name: 'journeyTransferring',
    description: 'The walk to the train, whose platform has changed',
    steps: [{ waitFor: /^Gemist\?/ }],
    expectedText: /^Instappen over/,
  },
  {
    ...createUnderWayOptions('10:40'),
    name: 'journeyEarlierSteps',
    description: 'The folded steps, opened',
    steps: [{ press: /eerdere stappen$/ }],
    expectedText: 'Prinsengracht',
  },
  {
    ...createUnderWayOptions('10:14'),
    name: 'journeyAlightingAlert',
    description: 'The message that comes with the vibration',
    expectedText: 'Stap zo uit bij Centraal Station',
  },
  {
    ...createUnderWayOptions('10:20', CONDITIONS_JOURNEY),
    name: 'journeyConditions',
    description: 'A shortened train that needs a reservation, offline',
    isOffline: true,
    expectedText: 'Reserveren verplicht',
  },
  {
    ...createUnderWayOptions('10:11'),
    name: 'journeyWithoutMap',
    description: 'Guidance in a build without a Maps key',
    configure: services => {
      services.MapView = null;
    },
    expectedText: 'Kaart niet beschikbaar',
  },
  {
    ...createUnderWayOptions('09:58', BIKE_JOURNEY),
    name: 'journeyWithoutMapsApp',
    description: 'The phone has no app that opens the route',
    configure: ({ directionsService }) => {
      directionsService.openDirections = () =>
        Promise.reject(new Error('No app handles the directions URL'));
    },
    steps: [{ press: /in je kaarten-app$/ }],
    expectedText: /^Er is geen kaarten-app/,
  },
  {
    ...createUnderWayOptions('10:37', missedTransfer),
    name: 'journeyAtMissedTransfer',
    description: 'At the stop of a transfer that was probably missed',
    expectedText: 'Ik heb hem gehaald',
  },
  {
    ...createUnderWayOptions('10:28', missedTransfer),
    name: 'journeyTransferConfirmed',
    description: 'Guidance resumes after "Ik heb hem gehaald"',
    steps: [{ press: 'Ik heb hem gehaald' }],
    expectedText: 'We volgen je reis weer',
  },
  {
    ...createUnderWayOptions('09:25', cancelled),
    name: 'alternativesEarlier',
    description: 'A cancellation an hour ahead also offers earlier journeys',
    steps: [{ press: 'Bekijk alternatieven' }],
    expectedText: /^Vertrek 09:53/,
  },
  {
    ...createUnderWayOptions('10:58'),
    name: 'alternativesSkippedStop',
    description: 'On board: the stops before and beyond the skipped one',
    configure: injectVehicleDeviation(VEHICLE_INDEXES.bus, {
      skippedStopId: 'domplein',
    }),
    steps: [{ press: 'Bekijk alternatieven' }],
    expectedText: /^Uitstappen bij Museumkwartier/,
  },
  {
    ...createUnderWayOptions('10:10'),
    name: 'alternativesFromHere',
    description: '"Plan vanaf hier" in the tram',
    steps: [{ press: 'Plan vanaf hier' }],
    expectedText: /^Uitstappen bij/,
  },
  {
    ...createUnderWayOptions('10:10'),
    name: 'alternativesFromDevice',
    description: 'The traveller is still at home, whatever the clock says',
    position: imminent.from,
    steps: [{ press: 'Plan vanaf hier' }, { press: 'Huidige locatie' }],
    expectedText: 'Vanaf je huidige locatie',
  },
  {
    ...createUnderWayOptions('10:10'),
    name: 'alternativesApproximate',
    description: 'An approximate position is no starting point',
    permissions: { location: 'limited' },
    steps: [{ press: 'Plan vanaf hier' }, { press: 'Huidige locatie' }],
    expectedText: /^Je locatie is niet precies genoeg/,
  },
  {
    ...createUnderWayOptions('10:10'),
    name: 'alternativesIncomplete',
    description: 'The request for one of two stops fails',
    configure: ({ travelProvider }) => {
      const { planJourney } = travelProvider;
      travelProvider.planJourney = (request, cursor) =>
        request.from.label === 'Dam'
          ? Promise.reject(new ProviderError('server', 'Status 503'))
          : planJourney(request, cursor);
    },
    steps: [{ press: 'Plan vanaf hier' }],
    expectedText: 'Niet alle alternatieven zijn geladen',
  },
  {
    ...createUnderWayOptions('10:10'),
    name: 'alternativesOffline',
    description: 'Alternatives need a connection',
    isOffline: true,
    steps: [{ press: 'Plan vanaf hier' }],
    expectedText: 'Je bent offline',
  },
  {
    ...createUnderWayOptions(
      '11:02',
      createSavedJourney('Utrecht Centraal', 'Woerden', '10:53'),
    ),
    name: 'alternativesUnnecessary',
    description: 'The next stop is the destination',
    steps: [{ press: 'Plan vanaf hier' }],
    expectedText: 'Geen alternatief nodig',
  },
];
