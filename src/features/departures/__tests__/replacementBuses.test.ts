import { screen } from '@testing-library/react-native';
import {
  createBoardPage,
  createHubDepartures,
  createTimedDeparture,
} from '../../../../dev/testing/boardFactories';
import { SECOND_MS } from '../../../domain/time/time';
import { renderBoard } from './renderBoard';

const train = createTimedDeparture('10:40', {
  mode: 'train',
  line: 'SPR',
  trainCategory: 'Sprinter',
  destination: 'Sneek',
});
const replacementBus = createTimedDeparture('10:30', {
  mode: 'bus',
  line: 'BUS',
  trainCategory: 'Snelbus',
  destination: 'Groningen',
  isReplacementBus: true,
});

async function openTrainTab(vehicles) {
  const timetable = [...createHubDepartures(), ...vehicles];
  const app = await renderBoard({
    getBoard: request => createBoardPage(timetable, request, Date.now()),
    configure({ travelProvider }) {
      travelProvider.getStopLines = async () => vehicles;
    },
  });
  await app.runSteps([{ press: 'Trein' }]);
  await app.advanceClock(SECOND_MS);
  return app;
}

test('the train tab lists a replacement bus, and no other bus', async () => {
  await openTrainTab([train, replacementBus]);

  expect(
    screen
      .getAllByLabelText(/ naar /)
      .map(row => row.props.accessibilityLabel)
      .sort(),
  ).toEqual([
    expect.stringContaining('naar Groningen'),
    expect.stringContaining('naar Sneek'),
  ]);
});

test('the train tab requests no buses at a station without a replacement line', async () => {
  const { takeRequests } = await openTrainTab([train]);

  expect(takeRequests().map(({ mode }) => mode)).not.toContain('bus');
});
