import { AppState, type AppStateStatus } from 'react-native';

import { nativeLifecycle } from '@platform/native/nativeLifecycle';

function collectStates(statuses: AppStateStatus[]) {
  const states: string[] = [];
  nativeLifecycle.subscribe(state => states.push(state));
  const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  statuses.forEach(status => emitStatus(status));
  return states;
}

test('reports one transition each way for a trip to the background', () => {
  expect(collectStates(['inactive', 'background', 'inactive', 'active'])).toEqual([
    'background',
    'foreground',
  ]);
});

test('stays in the foreground under Control Center', () => {
  expect(collectStates(['inactive', 'active'])).toEqual([]);
});
