import {listVariantChanges} from './products';

const indigo = {id: 'variant-1', name: 'Indigo', priceKobo: 45_000_00, quantity: 30};
const wine = {id: 'variant-2', name: 'Wine', priceKobo: 45_000_00, quantity: 30};
const gold = {name: 'Gold', priceKobo: 12_000_00, quantity: 10};

test('a variant sends only the field that changed', () => {
  const changes = listVariantChanges([indigo, {...wine, quantity: 40}], [indigo, wine]);

  expect(changes).toEqual([{id: wine.id, quantity: 40}]);
});

test('an added variant is sent whole', () => {
  expect(listVariantChanges([indigo, gold], [indigo])).toEqual([gold]);
});

test('a variant of several earlier versions is removed once', () => {
  const changes = listVariantChanges([indigo], [indigo, wine, indigo, wine]);

  expect(changes).toEqual([{id: wine.id, isRemoved: true}]);
});

test('a price that an unconfirmed save changed is restored', () => {
  const changes = listVariantChanges([indigo], [indigo, {...indigo, priceKobo: 4_500_00}]);

  expect(changes).toEqual([{id: indigo.id, priceKobo: 45_000_00}]);
});

test('a variant that an unconfirmed save added is removed by its name', () => {
  const renamed = {...gold, name: 'Champagne'};

  const changes = listVariantChanges([indigo, renamed], [indigo, indigo, gold]);

  expect(changes).toEqual([renamed, {name: 'Gold', isRemoved: true}]);
});
