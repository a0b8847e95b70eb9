import {parseLink} from './links';

const signedIn = {isSignedIn: true, isUsher: false};

test.each([
  ['https://ariya.example/e/event-1/shop', 'Shopping', {eventId: 'event-1'}],
  ['https://ariya.example/i/TOKEN/shop?from=chat', 'InvitationShop', {token: 'TOKEN'}],
  ['ariya://o/token', 'BuyerOrder', {token: 'token'}],
  ['https://ariya.example/i/TOKEN/', 'Invitation', {token: 'TOKEN'}],
])('%s opens %s', (url, name, params) => {
  expect(parseLink(url, signedIn).payload).toEqual({name, params});
});

test.each(['/s/slug/shop', '/g/token/shop', '/e/event-1/shop/basket'])('%s opens nothing', path => {
  expect(parseLink(`https://ariya.example${path}`, signedIn)).toBeUndefined();
});

test('an order opens without a sign-in', () => {
  const action = parseLink('ariya://o/token', {isSignedIn: false, isUsher: false});

  expect(action.payload).toEqual({name: 'SignedOutOrder', params: {token: 'token'}});
});
