import {mockServer} from '../../jest/mockServer';
import {createApiClient} from './client';

const htmlPage = '<html>Sign in to Wi-Fi</html>';

async function sendRequest(...response) {
  mockServer.onGet('/events').reply(...response);
  const outcome = {};
  const api = createApiClient({
    baseUrl: 'http://127.0.0.1:8080',
    getToken: () => 'session-token',
    onSessionRejected: () => {},
    onReachabilityChange: isReachable => (outcome.isReachable = isReachable),
  });
  await api.sendRequest('get', '/events', {}).catch(error => (outcome.code = error.code));
  return outcome;
}

test.each([
  [200, htmlPage],
  [200, '{"items":['],
  [200, ''],
  [403, htmlPage],
  [511, htmlPage],
])('status %d with the body "%s" means that the server is unreachable', async (status, body) => {
  expect(await sendRequest(status, body)).toEqual({code: 'unreachable', isReachable: false});
});

test.each([
  [500, {code: 'internal', message: 'Something went wrong on our side.'}],
  [500, 'Internal Server Error'],
  [502, '<html>Bad Gateway</html>'],
])('status %d with the body %j is a server error and not offline', async (status, body) => {
  expect(await sendRequest(status, body)).toEqual({code: 'internal', isReachable: true});
});

test.each([
  [204, '', {}],
  [200, 'Name\r\n', {'content-type': 'text/csv; charset=utf-8'}],
])('status %d with the body %j succeeds', async (status, body, headers) => {
  expect(await sendRequest(status, body, headers)).toEqual({isReachable: true});
});
