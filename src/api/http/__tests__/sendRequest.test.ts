import { MAX_RESPONSE_BYTES, REQUEST_TIMEOUT_MS } from '../limits';

// Runs axios's XHR adapter, which the phone uses. The loopback tests run its
// fetch adapter, because Jest has no XMLHttpRequest.
const openedRequests = [];

class FakeXmlHttpRequest extends EventTarget {
  onloadend = null;
  isAborted = false;

  open() {
    openedRequests.push(this);
  }
  send() {}
  abort() {
    this.isAborted = true;
  }
  reportProgress(fields) {
    this.dispatchEvent(Object.assign(new Event('progress'), fields));
  }
  completeResponse(responseText) {
    Object.assign(this, { status: 200, responseText });
    this.onloadend();
  }
}

let sendRequest;

beforeAll(() => {
  // axios selects its adapters when it is loaded.
  globalThis.XMLHttpRequest = FakeXmlHttpRequest;
  ({ sendRequest } = jest.requireActual('../sendRequest'));
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startRequest() {
  const outcome = sendRequest(
    { endpointName: '/list', url: '/list' },
    'text',
  ).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, xhr: openedRequests.at(-1) };
}

test('sendRequest aborts when the received bytes exceed the limit', async () => {
  const { outcome, xhr } = await startRequest();
  xhr.reportProgress({ loaded: MAX_RESPONSE_BYTES + 1 });
  expect(await outcome).toMatchObject({ kind: 'invalidResponse' });
  expect(xhr.isAborted).toBe(true);
});

test('sendRequest aborts when the announced length exceeds the limit', async () => {
  const { outcome, xhr } = await startRequest();
  xhr.reportProgress({
    loaded: 1,
    total: MAX_RESPONSE_BYTES + 1,
    lengthComputable: true,
  });
  expect(await outcome).toMatchObject({ kind: 'invalidResponse' });
  expect(xhr.isAborted).toBe(true);
});

test('sendRequest rejects an oversized body that had no progress event', async () => {
  const { outcome, xhr } = await startRequest();
  xhr.completeResponse(' '.repeat(MAX_RESPONSE_BYTES + 1));
  expect(await outcome).toMatchObject({ kind: 'invalidResponse' });
});

test('sendRequest accepts a body of exactly the limit', async () => {
  const { outcome, xhr } = await startRequest();
  xhr.completeResponse(' '.repeat(MAX_RESPONSE_BYTES));
  expect((await outcome).status).toBe(200);
});

test('sendRequest times out while the body is still arriving', async () => {
  const { outcome, xhr } = await startRequest();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  xhr.reportProgress({ loaded: 100 });
  expect(xhr.isAborted).toBe(false);

  jest.advanceTimersByTime(1);
  expect(await outcome).toMatchObject({ kind: 'timeout' });
  expect(xhr.isAborted).toBe(true);
});

test('sendRequest leaves no timer after a response', async () => {
  const { outcome, xhr } = await startRequest();
  xhr.completeResponse('[]');
  await outcome;
  expect(jest.getTimerCount()).toBe(0);
});
