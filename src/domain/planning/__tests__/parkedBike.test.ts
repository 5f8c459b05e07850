import {
  createTestJourney,
  createTransitLeg,
  createWalkLeg,
  parseTestTime,
} from '../../../../dev/testing/factories';
import { createDirectJourney } from '../../../../dev/testing/journeyFactories';
import { findParkedBikeLeg } from '../parkedBike';

const train = createTransitLeg();
const ride = createWalkLeg({ mode: 'bike', to: train.from });
const outboundJourney = createTestJourney([ride, train]);
const returnEnds = { from: outboundJourney.to, to: outboundJourney.from };
const time = parseTestTime('17:00');

test.each([
  [undefined, 'has arrived', createDirectJourney('16:00', '16:30')],
  [train.from, 'is under way', createDirectJourney('16:50', '17:20')],
  [
    train.from,
    'was cancelled',
    createDirectJourney('16:00', '16:30', { cancelled: true }),
  ],
])('the bike is at %j when the saved return %s', (expectedStop, _, journey) => {
  const savedJourneys = [outboundJourney, { ...journey, ...returnEnds }];

  expect(findParkedBikeLeg(savedJourneys, returnEnds.to, time)?.from).toBe(
    expectedStop,
  );
});
