import { createProductLookupService } from './createProductLookupService';

const mockRequests = [];

// axios selects its adapter at import, and React Native provides XMLHttpRequest.
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = class {
    onloadend = null;
    open = jest.fn();
    setRequestHeader = jest.fn();
    abort = jest.fn();
    send = () => mockRequests.push(this);
  };
  return jest.requireActual('axios');
});

async function startLookup() {
  jest.useFakeTimers();
  const result = createProductLookupService({
    baseUrl: 'http://127.0.0.1',
    userAgent: 'Putby/1.0.0',
  }).lookUpProduct('5012345678900');
  await jest.advanceTimersByTimeAsync(0);
  return { result, request: mockRequests.pop() };
}

it('sets the User-Agent header', async () => {
  const { request } = await startLookup();
  expect(request.setRequestHeader).toHaveBeenCalledWith(
    'User-Agent',
    'Putby/1.0.0',
  );
});

it('reads the body of a 404 response', async () => {
  const { result, request } = await startLookup();
  Object.assign(request, { status: 404, responseText: '{"status":0}' });
  request.onloadend();
  expect(await result).toEqual({ status: 'notFound' });
});

it('resolves offline on an error event', async () => {
  const { result, request } = await startLookup();
  request.onerror({});
  expect(await result).toEqual({ status: 'offline' });
});

it('aborts the request and resolves timeout after 8 seconds', async () => {
  const { result, request } = await startLookup();
  await jest.advanceTimersByTimeAsync(8000);
  expect(await result).toEqual({ status: 'timeout' });
  expect(request.abort).toHaveBeenCalled();
});
