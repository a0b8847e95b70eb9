import {expect} from '@playwright/test';
import {randomInt, randomUUID} from 'node:crypto';
import {serverUrl, toolsUrl} from './addresses';

const hourMs = 60 * 60 * 1000;

/** Returns a client for setting up and checking state. It throws unless a response is 2xx. */
export function createClient(token = '') {
  async function sendRequest(method, path, body) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text && JSON.parse(text);
  }
  return {
    get: path => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}

export const publicClient = createClient();

export function createPhoneNumber() {
  return `+234809${randomInt(1_000_000, 9_999_999)}`;
}

/** Waits for a message to `recipient` whose text matches `pattern`, and returns the newest one. */
export async function waitForMessage(recipient, pattern) {
  let message;
  await expect(async () => {
    const response = await fetch(`${toolsUrl}/messages?recipient=${encodeURIComponent(recipient)}`);
    message = (await response.json()).find(({body}) => pattern.test(body));
    expect(message, `message to ${recipient} matching ${pattern}`).toBeDefined();
  }).toPass({timeout: 20_000});
  return message;
}

export async function waitForCode(recipient) {
  return (await waitForMessage(recipient, /is your Ariya code/)).code;
}

/** Lifts the 30-second pause between two codes to `recipient`. */
export async function deleteSignInCodes(recipient) {
  await fetch(`${toolsUrl}/sign-in-codes/${encodeURIComponent(recipient)}`, {method: 'DELETE'});
}

/** Signs up through the real code flow, and returns a client with that session. */
export async function createAccount(
  displayName = 'Ọláyínká Akíntọ́lá',
  phone = createPhoneNumber(),
) {
  await publicClient.post('/auth/code', {phone});
  const {token} = await publicClient.post('/auth/verify', {phone, code: await waitForCode(phone)});
  const client = createClient(token);
  return {...client, token, phone, user: await client.patch('/me', {displayName})};
}

export function createDraftEvent(host, overrides = {}) {
  const startMs = (Math.floor(Date.now() / hourMs) + 48) * hourMs;
  return host.post('/events', {
    title: 'Ọláyínká & Ṣẹ́gun',
    type: 'wedding',
    venue: 'Ìtura Gardens, Lekki',
    visibility: 'private',
    startAt: new Date(startMs),
    endAt: new Date(startMs + 8 * hourMs),
    ...overrides,
  });
}

/** Returns a new host and their published event. */
export async function createHostedEvent(overrides = {}) {
  const host = await createAccount();
  const draft = await createDraftEvent(host, overrides);
  return {host, event: await host.post(`/events/${draft.id}/publish`)};
}

export async function createStaff(host, event, role, displayName = 'Musa Garba') {
  const member = await createAccount(displayName);
  await host.post(`/events/${event.id}/staff`, {phone: member.phone, role});
  await member.get(`/events/${event.id}`);
  return member;
}
