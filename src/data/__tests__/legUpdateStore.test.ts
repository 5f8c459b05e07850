import {
  createIsoTime,
  createTransitLeg,
} from '../../../dev/testing/factories';
import { createLegUpdateStore } from '../journeys/legUpdateStore';

const createResponse = (legKey, clockTime) =>
  new Map([
    [legKey, createTransitLeg({ depExpected: createIsoTime(clockTime) })],
  ]);

test('the response to an earlier request does not replace that to a later one', () => {
  const store = createLegUpdateStore();
  const recordFirstResponse = store.getState().startRequest();
  const recordSecondResponse = store.getState().startRequest();

  recordSecondResponse(createResponse('train', '10:07'));
  recordFirstResponse(createResponse('train', '10:02'));

  expect(store.getState().updates.get('train').depExpected).toBe(
    createIsoTime('10:07'),
  );
});

test('a leg that is missing from a response keeps its update', () => {
  const store = createLegUpdateStore();

  store.getState().startRequest()(createResponse('train', '10:07'));
  store.getState().startRequest()(createResponse('bus', '10:40'));

  expect(store.getState().updates.get('train').depExpected).toBe(
    createIsoTime('10:07'),
  );
});
