import {mockAppState} from '../../dev/testing/platforms';
import {appLifecycle} from './appLifecycle';

const setAppState = mockAppState();

it('reports leaving through inactive and background once', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  ['inactive', 'background', 'active'].forEach(setAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = appLifecycle.subscribe(listener);

  unsubscribe();
  setAppState('background');

  expect(listener).not.toHaveBeenCalled();
});
