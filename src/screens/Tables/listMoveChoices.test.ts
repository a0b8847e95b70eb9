import {buildGuest, buildTable} from '../../../jest/guestFixtures';
import {listMoveChoices} from './listMoveChoices';

test('offers the tables of the guest’s group first, and those that are too small last', () => {
  const guest = buildGuest({seatCount: 3, groupName: 'Choir', tableLabel: '4'});
  const tables = [
    buildTable('1', {seatedCount: 8}),
    buildTable('2'),
    buildTable('3', {seatedCount: 7, seatedGroupNames: ['Choir']}),
    buildTable('4', {seatedCount: 3}),
  ];

  expect(listMoveChoices(guest, tables)).toMatchObject([
    {title: 'Table 3', caption: '3 free · Choir'},
    {title: 'Table 2', caption: '10 free · Empty'},
    {title: 'No table'},
    {title: 'Table 1', caption: '1 seat short'},
  ]);
});
