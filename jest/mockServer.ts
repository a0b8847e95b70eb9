import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

/** Answers the app's requests. A request without a handler fails as an unexpected error. */
export const mockServer = new MockAdapter(axios, {onNoMatch: 'throwException'});

beforeEach(() => mockServer.reset());

export function getRequestBodies(method, path) {
  return mockServer.history[method]
    .filter(request => request.url === path)
    .map(request => request.data && JSON.parse(request.data));
}
