import { createConnectivity, subscribeWithRetry } from './connectivity';

function startFailedListener() {
  const connectivity = createConnectivity();
  const subscribe = jest.fn((_onValue, _onError) => jest.fn());
  const stopListening = subscribeWithRetry(connectivity, subscribe, jest.fn());
  const [, onError] = subscribe.mock.lastCall;
  onError(new Error('The listener failed.'));
  return { connectivity, subscribe, stopListening };
}

beforeEach(() => jest.useFakeTimers());

test('a listener counts as failed until its retry delivers a value', () => {
  const { connectivity, subscribe } = startFailedListener();
  jest.runOnlyPendingTimers();
  expect(connectivity.getState().failedListenerCount).toBe(1);

  const [onValue] = subscribe.mock.calls[1];
  onValue('value');
  expect(connectivity.getState().failedListenerCount).toBe(0);
});

test('a failed listener that is stopped neither retries nor counts', () => {
  const { connectivity, subscribe, stopListening } = startFailedListener();
  stopListening();
  jest.runOnlyPendingTimers();
  expect(subscribe).toHaveBeenCalledTimes(1);
  expect(connectivity.getState().failedListenerCount).toBe(0);
});
