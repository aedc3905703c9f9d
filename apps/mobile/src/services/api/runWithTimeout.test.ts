import { runWithTimeout } from './runWithTimeout';

const createPendingRequest = () => jest.fn((_signal: AbortSignal) => new Promise(() => {}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves with a result that arrives before 10 s', async () => {
  const result = runWithTimeout(() => new Promise(resolve => setTimeout(resolve, 9_999, 'body')));

  jest.advanceTimersByTime(9_999);

  await expect(result).resolves.toBe('body');
});

it('rejects after 10 s although the request ignores its signal', async () => {
  const result = runWithTimeout(createPendingRequest());

  jest.advanceTimersByTime(10_000);

  await expect(result).rejects.toThrow('Request timed out after 10000 ms');
});

it('aborts the request when callerSignal aborts', async () => {
  const controller = new AbortController();
  const request = createPendingRequest();
  const result = runWithTimeout(request, controller.signal);

  controller.abort();

  await expect(result).rejects.toThrow('Request was aborted');
  expect(request.mock.lastCall?.[0].aborted).toBe(true);
});

it('does not start the request when callerSignal is already aborted', async () => {
  const request = createPendingRequest();

  await expect(runWithTimeout(request, AbortSignal.abort())).rejects.toThrow('aborted');

  expect(request).not.toHaveBeenCalled();
});

it('clears its timer when the request settles', async () => {
  await runWithTimeout(async () => 'body');

  expect(jest.getTimerCount()).toBe(0);
});
