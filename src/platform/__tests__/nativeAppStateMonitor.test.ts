import { AppState } from 'react-native';
import { nativeAppStateMonitor } from '../nativeAppStateMonitor';

function recordChanges(initialState, ...nextStates) {
  const values = [];
  AppState.currentState = initialState;
  nativeAppStateMonitor.addListener(isActive => values.push(isActive));
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  for (const state of nextStates) {
    AppState.currentState = state;
    emitState(state);
  }
  return values;
}

test('addListener reports the background and the return to the foreground', () => {
  expect(recordChanges('active', 'inactive', 'background', 'active')).toEqual([
    false,
    true,
  ]);
});

test('addListener ignores the inactive state under a system prompt', () => {
  expect(recordChanges('active', 'inactive', 'active')).toEqual([]);
});
