import {screen} from '@testing-library/react-native';
import {buildEvent} from '../../../jest/fixtures';
import {mockServer} from '../../../jest/mockServer';
import {renderScreen} from '../../../jest/renderScreen';
import {buildAnalytics} from '../../../jest/reportFixtures';
import {analyticsScreens} from './routes';

const eventId = buildEvent().id;
const series = {
  bucketMinutes: 30,
  buckets: [
    {startAt: '2027-02-13T13:00:00Z', count: 8000},
    {startAt: '2027-02-13T13:30:00Z', count: 12000},
  ],
};

async function renderAnalytics(overrides = {}) {
  jest.setSystemTime(new Date('2027-02-13T15:42:00Z'));
  mockServer.onGet(`/events/${eventId}`).reply(200, buildEvent());
  mockServer.onGet(`/events/${eventId}/analytics`).reply(200, buildAnalytics(overrides));
  await renderScreen(analyticsScreens, 'Analytics', {eventId});
  await screen.findByText('Revenue by source');
}

test('explains each chart in place of drawing it when there is no data', async () => {
  await renderAnalytics();

  expect(screen.queryAllByRole('img')).toEqual([]);
  expect(screen.getByText('The curve starts with the first scan.')).toBeOnTheScreen();
});

test.each([
  [/Check-ins: 8,000 by 2:30 PM.*; 20,000 by 3:00 PM/, {checkIns: series}],
  [/RSVPs over time: 8,000 from Today, 2:00 PM.*; 12,000 from/, {acceptances: series}],
  [/Revenue by source: Sprays ₦5,000$/, {revenue: [{source: 'spray', collectedKobo: 5_000_00}]}],
  [/Revenue by source: Shop ₦600$/, {revenue: [{source: 'shop', collectedKobo: 600_00}]}],
  [
    /3 shop orders: Paid online ₦600; Cash ₦300; Owed on 1 order ₦100/,
    {
      shop: {
        orderCount: 3,
        owingCount: 1,
        orderedKobo: 1_000_00,
        onlineKobo: 600_00,
        cashKobo: 300_00,
        transferKobo: 0,
        owedKobo: 100_00,
      },
    },
  ],
  [
    /Ticket sales: VIP ₦600, 4 of 10 sold/,
    {tiers: [{id: 'tier-1', name: 'VIP', sold: 4, quantity: 10, revenueKobo: 600_00}]},
  ],
  [
    /Contributions: Home ₦150, 150% of ₦100/,
    {funds: [{id: 'fund-1', title: 'Home', raisedKobo: 150_00, goalKobo: 100_00}]},
  ],
  [
    /Vendor arrivals: DJ at 1:25 PM/,
    {vendors: [{name: 'DJ', category: 'Music', arrivedAt: '2027-02-13T12:25:00Z'}]},
  ],
])('a chart has the text equivalent %s', async (name, overrides) => {
  await renderAnalytics(overrides);

  expect(screen.getByRole('img', {name})).toBeOnTheScreen();
});

test('keeps recorded money out of the revenue', async () => {
  await renderAnalytics({
    recorded: {cashKobo: 200_00, transferKobo: 0, chequeKobo: 0, itemCount: 0},
  });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    /^Recorded by hand: Cash ₦200; Not in your revenue/,
  );
});

test('calls sprays live giving in the calm style', async () => {
  await renderAnalytics({giftStyle: 'calm', revenue: [{source: 'spray', collectedKobo: 500_00}]});

  expect(screen.getByRole('img', {name: /Live giving ₦500/})).toBeOnTheScreen();
});
