import { combineDataStates, getDataState } from '../dataState';

const createState = (updatedAt, errorKind = null) =>
  getDataState({ updatedAt, isFresh: true }, errorKind);

test('combineDataStates returns "fresh" when one of two rows has failed', () => {
  expect(
    combineDataStates([createState(1, 'timeout'), createState(2)]).status,
  ).toBe('fresh');
});

test('combineDataStates returns "offline" with the oldest time when every row has failed', () => {
  expect(
    combineDataStates([createState(2, 'timeout'), createState(1, 'timeout')]),
  ).toMatchObject({ status: 'offline', updatedAt: 1 });
});

test('getDataState ignores the cached data of a source that is not configured', () => {
  expect(createState(1, 'notConfigured').status).toBe('error');
});
