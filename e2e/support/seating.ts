import {expect} from '@playwright/test';
import {serverUrl} from './addresses';

const firstNames = ['Adaeze', 'Bùkọ́lá', 'Chinedu', 'Ɗanladi', 'Emeka', 'Fọláṣadé', 'Hauwa'];
const lastNames = ['Àjàyí', 'Briggs', 'Okafor', 'Umeh', 'Yakubu'];
const groupNames = ['Bride’s family', 'Groom’s family', 'Choir', 'Colleagues'];

/** Imports guests in four groups. Their party sizes cycle through `partySizes`. */
export async function importGroupedGuests(host, event, guestCount, partySizes = [1]) {
  const rows = Array.from({length: guestCount}, (_, index) => {
    const pickValue = values => values[index % values.length];
    const name = `${pickValue(firstNames)} ${pickValue(lastNames)}`;
    return [name, `0803555${1000 + index}`, pickValue(partySizes), pickValue(groupNames)].join(',');
  });
  const body = new FormData();
  body.append(
    'file',
    new Blob([['Name,Phone,Party size,Group', ...rows].join('\n')]),
    'guests.csv',
  );
  const response = await fetch(`${serverUrl}/events/${event.id}/guests/import`, {
    method: 'POST',
    headers: {Authorization: `Bearer ${host.token}`},
    body,
  });
  expect(await response.json()).toMatchObject({createdCount: guestCount});
}
