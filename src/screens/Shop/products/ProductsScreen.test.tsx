import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../../jest/renderScreen';
import {buildProduct, buildShopSettings, buildVariant} from '../../../../jest/shopFixtures';
import {shopScreens} from '../routes';

const eventId = buildEvent().id;
const eventPath = `/events/${eventId}`;
const productsPath = `${eventPath}/products`;
const product = buildProduct({
  variants: [buildVariant(), buildVariant({id: 'variant-2', name: 'Wine', sold: 14})],
});
const productPath = `${productsPath}/${product.id}`;

async function renderProducts(products = [product], settings = {}) {
  mockServer.onGet(eventPath).reply(200, buildEvent());
  mockServer.onGet(`${eventPath}/shop`).reply(200, buildShopSettings(settings));
  mockServer.onGet(productsPath).reply(200, buildPage(products));
  mockServer.onPost(productsPath).reply(201, product);
  mockServer.onPatch().reply(200, product);
  await renderScreen(shopScreens, 'Products', {eventId});
}

async function fillField(label, text, index = 0) {
  await fireEvent.changeText((await screen.findAllByLabelText(label))[index], text);
}

function expectRequestBodies(method, path, expectedBodies) {
  return waitFor(() => expect(getRequestBodies(method, path)).toEqual(expectedBodies));
}

test('a product with one variant needs only a name, a price and a stock', async () => {
  await renderProducts([]);
  await pressButton('Add product');

  await fillField('Name', 'Gele');
  await fillField('Price', '12000');
  await fillField('Total stock', '40');
  await pressButton('Save');

  await expectRequestBodies('post', productsPath, [
    expect.objectContaining({
      name: 'Gele',
      variants: [{name: '', priceKobo: 12_000_00, quantity: 40}],
    }),
  ]);
});

test('an edit sends only the variant’s field that changed', async () => {
  await renderProducts();
  await pressButton(/^Cord lace/);

  await fillField('Total stock', '50', 1);
  await pressButton('Save');

  await expectRequestBodies('patch', productPath, [{variants: [{id: 'variant-2', quantity: 50}]}]);
});

test('a refusal replaces the hint of the variant that caused it', async () => {
  const message = '14 are already sold.';
  mockServer
    .onPatch(productPath)
    .replyOnce(409, {code: 'below_sold', message, fields: {'variants.0.quantity': message}});
  await renderProducts();
  await pressButton(/^Cord lace/);

  await fillField('Total stock', '5', 1);
  await pressButton('Save');

  await screen.findByText(message);
  expect(screen.getByText(/^Includes/)).toHaveTextContent('Includes 2 ordered');
});

test('a product can be saved after a refusal of its variants as a whole', async () => {
  const message = 'A product can have at most 30 options.';
  mockServer
    .onPatch(productPath)
    .replyOnce(422, {code: 'invalid_input', message, fields: {variants: message}});
  await renderProducts();
  await pressButton(/^Cord lace/);
  await pressButton('Save');
  await screen.findByText(message);

  await pressButton('Save');

  await waitFor(() => expect(getRequestBodies('patch', productPath)).toHaveLength(2));
});

test('an added variant cannot repeat a name', async () => {
  await renderProducts();
  await pressButton(/^Cord lace/);
  await pressButton('Add another variant');

  await fillField('Variant 3', 'wine ');
  await fillField('Total stock', '5', 2);
  await pressButton('Save');

  expect(await screen.findAllByText('Give each variant a different name.')).toHaveLength(2);
  expect(getRequestBodies('patch', productPath)).toEqual([]);
});

test('an archived product can be restored', async () => {
  await renderProducts([{...product, status: 'archived'}]);

  await pressButton('Restore Cord lace');

  await expectRequestBodies('patch', productPath, [{isArchived: false}]);
});

test('part payment is allowed with a minimum', async () => {
  await renderProducts();
  await pressButton(/^Part payment/);

  await fireEvent.press(screen.getByRole('switch', {name: 'Allow part payment'}));
  await fillField('Smallest first payment (%)', '30');
  await pressButton('Save');

  await expectRequestBodies('patch', `${eventPath}/shop`, [
    {allowsPartPayment: true, minPaymentPercent: 30},
  ]);
});

test('the shop’s deadline can be removed', async () => {
  await renderProducts([product], {orderDeadline: '2037-01-30T22:59:00Z'});
  await pressButton(/^Orders close/);

  await pressButton(/^Orders close: /);
  await pressButton('Remove');
  await pressButton('Save');

  await expectRequestBodies('patch', `${eventPath}/shop`, [{clearOrderDeadline: true}]);
});
