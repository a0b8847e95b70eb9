// Adds chips, steppers and a running total to the products, and a part payment's amount to the basket's button.
// Both pages also work without it.
const wholeNairaPattern = /^₦?(\d{1,3}(,\d{3})*|\d+)$/;

function formatNaira(kobo) {
  return `₦${(kobo / 100).toLocaleString('en-NG', {minimumFractionDigits: kobo % 100 ? 2 : 0})}`;
}

function renderBasketButton(button) {
  const menus = Array.from(button.form.querySelectorAll('select'));
  const unitCount = menus.reduce((sum, menu) => sum + menu.selectedIndex, 0);
  const totalKobo = menus.reduce(
    (sum, menu) => sum + menu.selectedIndex * menu.dataset.priceKobo,
    0,
  );
  button.disabled = unitCount === 0;
  document.getElementById('basket-count').textContent = unitCount
    ? `Basket · ${unitCount} ${unitCount === 1 ? 'item' : 'items'}`
    : 'Your basket is empty';
  document.getElementById('basket-total').textContent = unitCount ? formatNaira(totalKobo) : '';
}

/** `chip` is undefined for an only variant without a name. */
function renderQuantity(menu, chip) {
  const quantity = menu.selectedIndex;
  menu.parentElement.classList.toggle('empty', quantity === 0);
  menu.nextElementSibling.disabled = quantity === menu.length - 1;
  if (chip) {
    chip.querySelector('b').textContent = quantity ? ` × ${quantity}` : '';
  }
}

/** Shows one variant of `product` at a time, and returns the function that renders its quantities. */
function enhanceProduct(product) {
  const chips = product.querySelectorAll('.variant-chips button');
  const rows = Array.from(product.querySelectorAll('.variant'));
  const menus = rows.map(row => row.querySelector('select'));

  function showVariant(shownIndex) {
    rows.forEach((row, index) => (row.hidden = index !== shownIndex));
    chips.forEach((chip, index) => chip.setAttribute('aria-pressed', index === shownIndex));
  }

  chips.forEach((chip, index) => chip.addEventListener('click', () => showVariant(index)));
  const firstChosenIndex = menus.findIndex(menu => menu && menu.selectedIndex > 0);
  const firstOrderableIndex = menus.findIndex(Boolean);
  showVariant(Math.max(firstChosenIndex, firstOrderableIndex, 0));

  return () => menus.forEach((menu, index) => menu && renderQuantity(menu, chips[index]));
}

function enhanceProductsForm(form) {
  const productRenderers = Array.from(form.querySelectorAll('.product'), enhanceProduct);

  function renderForm() {
    productRenderers.forEach(renderProduct => renderProduct());
    form.querySelectorAll('.basket-button').forEach(renderBasketButton);
  }

  for (const button of form.querySelectorAll('[data-step]')) {
    const menu = button.parentElement.querySelector('select');
    button.addEventListener('click', () => {
      menu.selectedIndex += Number(button.dataset.step);
      renderForm();
      if (menu.selectedIndex === 0) {
        menu.nextElementSibling.focus();
      }
    });
  }

  form.classList.add('enhanced');
  form.addEventListener('change', renderForm);
  // After Back, a browser restores the menus later than this script runs.
  window.addEventListener('pageshow', renderForm);
  renderForm();
}

function enhancePaymentChoice(choice) {
  const amountInput = document.getElementById('part-amount');

  function renderAmounts() {
    // The server also reads other spellings, such as 60k, for which the labels stay general.
    const amount = amountInput.value.trim();
    const amountKobo = wholeNairaPattern.test(amount) ? amount.replace(/\D/g, '') * 100 : 0;
    const remainingKobo = choice.dataset.totalKobo - amountKobo;
    choice.querySelector('.part-label').textContent = amountKobo
      ? formatNaira(amountKobo)
      : 'part now';
    document.getElementById('part-remainder').textContent =
      amountKobo && remainingKobo > 0 ? `the other ${formatNaira(remainingKobo)}` : 'the rest';
  }

  amountInput.addEventListener('input', renderAmounts);
  renderAmounts();
}

document.querySelectorAll('.products').forEach(enhanceProductsForm);
document.querySelectorAll('.payment-choice').forEach(enhancePaymentChoice);
