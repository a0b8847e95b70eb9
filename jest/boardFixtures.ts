import {act} from '@testing-library/react-native';
import {advanceTime} from './renderScreen';

/** Every request that react-native-sse has made in the current test. */
export const streamRequests = [];

/** Stands in for the network under react-native-sse, so that the library itself runs. */
class FakeStreamRequest {
  static LOADING = 3;
  static DONE = 4;
  headers = {};
  responseText = '';
  isAborted = false;

  open(_method, url) {
    this.url = url;
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  send() {
    streamRequests.push(this);
  }

  abort() {
    this.isAborted = true;
  }
}

beforeEach(() => {
  streamRequests.length = 0;
  global.XMLHttpRequest = FakeStreamRequest;
});

async function receiveText(text, status, readyState) {
  await advanceTime(1);
  const request = streamRequests.at(-1);
  Object.assign(request, {status, readyState, responseText: request.responseText + text});
  act(() => (status === 0 ? request.onerror() : request.onreadystatechange()));
  await advanceTime(1);
}

export function sendStreamEvent(name, payload) {
  const text = `event: ${name}\ndata: ${JSON.stringify(payload)}\n\n`;
  return receiveText(text, 200, FakeStreamRequest.LOADING);
}

export function refuseStream(status, message) {
  return receiveText(JSON.stringify({code: 'refused', message}), status, FakeStreamRequest.DONE);
}

export function dropStream() {
  return receiveText('', 0, FakeStreamRequest.DONE);
}

export function buildGift(overrides = {}) {
  return {
    id: `gift-of-${overrides.displayName ?? 'Tola'}`,
    kind: 'spray',
    method: 'checkout',
    displayName: 'Tola',
    amountKobo: 5000_00,
    message: 'Dance well, my people!',
    receivedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildBoard(overrides = {}, settingOverrides = {}) {
  return {
    totalKobo: 1_284_500_00,
    giftCount: 186,
    sprayCount: 186,
    gifts: [buildGift()],
    leaderboard: [{displayName: 'Chief Adébáyọ̀', totalKobo: 250_000_00}],
    settings: {
      title: 'Ọláyínká & Ṣẹ́gun',
      themeColor: '#3434A8',
      coverPattern: 'adire-rings',
      giftStyle: 'festive',
      publicSlug: 'k7m2x9qp',
      giftUrl: 'https://ariya.example/s/k7m2x9qp',
      isGiftingOpen: true,
      isSprayingOpen: true,
      hideAmounts: false,
      hideLeaderboard: false,
      ...settingOverrides,
    },
    ...overrides,
  };
}
