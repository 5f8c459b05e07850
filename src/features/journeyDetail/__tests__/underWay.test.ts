import { screen, within } from '@testing-library/react-native';
import {
  createSavedJourney,
  SAMPLE_JOURNEYS,
} from '../../../../dev/scenarios/journeysData';
import { CONDITIONS_JOURNEY } from '../../../../dev/scenarios/journeysUnderWay';
import {
  BIKE_JOURNEY,
  createUnderWayOptions,
  injectVehicleDeviation,
  VEHICLE_INDEXES,
} from '../../../../dev/scenarios/underWayData';
import { dragMap } from '../../../../dev/testing/dragMap';
import { renderApp } from '../../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../../domain/time/time';

const { missedTransfer } = SAMPLE_JOURNEYS;

function listMapLabels() {
  return within(screen.getByTestId('map'))
    .queryAllByText(/./, { includeHiddenElements: true })
    .map(text => text.props.children);
}

describe('the timeline', () => {
  test('drops each stop that the vehicle has passed', async () => {
    const { advanceClock } = await renderApp(createUnderWayOptions('10:11'));
    expect(screen.getByLabelText(/^Dam, 10/)).toBeOnTheScreen();

    await advanceClock(2 * MINUTE_MS);

    expect(screen.queryByLabelText(/^Dam, 10/)).toBeNull();
  });

  test('shows an earlier vehicle only after a press on the folded steps', async () => {
    const { runSteps } = await renderApp(createUnderWayOptions('10:40'));
    expect(screen.queryByLabelText(/^Tram 2 richting/)).toBeNull();

    await runSteps([{ press: '3 eerdere stappen' }]);

    expect(screen.getByLabelText(/^Tram 2 richting/)).toBeOnTheScreen();
  });
});

test('"Ik heb hem gehaald" resumes guidance, also after a restart', async () => {
  const options = createUnderWayOptions('10:28', missedTransfer);
  const { runSteps, restartApp } = await renderApp(options);

  await runSteps([{ press: 'Ik heb hem gehaald' }]);
  await restartApp(options.link);

  expect(
    screen.getByLabelText(/^Uitstappen over.*Wilhelminaplein/),
  ).toBeOnTheScreen();
});

test('the instruction to board has the boarding conditions', async () => {
  await renderApp({
    ...createUnderWayOptions('10:20', CONDITIONS_JOURNEY),
    isOffline: true,
  });

  expect(screen.getByLabelText(/^Instappen/)).toHaveAccessibleName(
    /Niet naar Nijmegen, Reserveren verplicht$/,
  );
});

test('a journey of one leg without an itinerary id follows the delay of its trip', async () => {
  const savedJourney = createSavedJourney(
    'Utrecht Centraal',
    'Woerden',
    '10:53',
  );
  const journey = {
    ...savedJourney,
    legs: savedJourney.legs.map(leg => ({ ...leg, itineraryId: null })),
  };

  await renderApp({
    ...createUnderWayOptions('11:08', journey),
    configure: injectVehicleDeviation(0, { delayMinutes: 6 }, journey),
  });

  expect(screen.getByText('Uitstappen over 1 min')).toBeOnTheScreen();
});

test('"Deel aankomst" shares only the expected arrival', async () => {
  const { services, runSteps } = await renderApp({
    ...createUnderWayOptions('10:40'),
    configure: injectVehicleDeviation(VEHICLE_INDEXES.bus, { delayMinutes: 5 }),
  });

  await runSteps([{ press: 'Deel aankomst' }]);

  expect(services.shareService.getSharedTexts()).toEqual([
    'Ik kom om 11:07 aan bij Domplein 9, Utrecht.',
  ]);
});

describe('the vibration before the arrival of the tram at 10:15', () => {
  test('occurs once, on any screen', async () => {
    const { services, advanceClock } = await renderApp({
      ...createUnderWayOptions('10:12'),
      link: 'zometeen://disruptions',
    });
    expect(services.vibrationService.getVibrationCount()).toBe(0);

    await advanceClock(4 * MINUTE_MS);

    expect(services.vibrationService.getVibrationCount()).toBe(1);
  });

  test('waits for a delay that no screen has received', async () => {
    const { services } = await renderApp({
      ...createUnderWayOptions('10:14'),
      link: 'zometeen://disruptions',
      configure: injectVehicleDeviation(VEHICLE_INDEXES.tram, {
        delayMinutes: 4,
      }),
    });

    expect(services.vibrationService.getVibrationCount()).toBe(0);
  });

  test('occurs offline', async () => {
    const { services } = await renderApp({
      ...createUnderWayOptions('10:14'),
      isOffline: true,
    });

    expect(services.vibrationService.getVibrationCount()).toBe(1);
  });

  test('does not occur in the background', async () => {
    const { services, updateServices, advanceClock } = await renderApp(
      createUnderWayOptions('10:12'),
    );

    await updateServices(({ appStateMonitor }) =>
      appStateMonitor.setActive(false),
    );
    await advanceClock(3 * MINUTE_MS);

    expect(services.vibrationService.getVibrationCount()).toBe(0);
  });
});

describe('the map', () => {
  test('labels the ends of the current vehicle', async () => {
    await renderApp(createUnderWayOptions('10:40'));

    expect(listMapLabels()).toEqual(['Amsterdam Centraal', 'Utrecht Centraal']);
  });

  test('labels the ends of a pressed step', async () => {
    const { runSteps } = await renderApp(createUnderWayOptions('09:58'));

    await runSteps([{ press: /^12 min overstap/ }]);

    expect(listMapLabels()).toEqual(['Centraal Station', 'Amsterdam Centraal']);
  });

  test('offers the current step again after a drag', async () => {
    await renderApp(createUnderWayOptions('10:40'));

    dragMap(50, 0);

    expect(screen.getByLabelText('Toon de huidige stap')).toBeOnTheScreen();
  });

  test.each([
    [1, 'granted'],
    [0, 'requestable'],
  ] as const)(
    'has %i device positions with permission %s',
    async (expectedCount, location) => {
      await renderApp({
        ...createUnderWayOptions('10:40'),
        permissions: { location },
      });

      expect(screen.queryAllByLabelText('Jouw locatie')).toHaveLength(
        expectedCount,
      );
    },
  );
});

test('a bike ride opens in the maps app of the phone', async () => {
  const { services, runSteps } = await renderApp(
    createUnderWayOptions('09:58', BIKE_JOURNEY),
  );

  await runSteps([{ press: /in je kaarten-app$/ }]);

  const [{ from, to }] = BIKE_JOURNEY.legs;
  expect(services.directionsService.getRequests()).toEqual([
    { from, to, mode: 'bike' },
  ]);
});
