// Adds chips, steppers and a running total to the products, and changes a basket without a request.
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
  const firstInStockIndex = rows.findIndex(row => !row.querySelector('.chip'));
  showVariant(Math.max(firstChosenIndex, firstInStockIndex, 0));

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

/** The minimum follows shop.ComputeMinFirstPayment, which the checkout enforces. */
function renderPartPayment(choice, totalKobo) {
  const minNaira = Math.max(Math.ceil((totalKobo * choice.dataset.minPercent) / 10000), 100);
  // The server also reads other spellings, such as 60k, for which the labels stay general.
  const amount = document.getElementById('part-amount').value.trim();
  const amountKobo = wholeNairaPattern.test(amount) ? amount.replace(/\D/g, '') * 100 : 0;
  const remainingKobo = totalKobo - amountKobo;
  document.getElementById('part-minimum').textContent = formatNaira(minNaira * 100);
  choice.querySelector('.part-label').textContent = amountKobo
    ? formatNaira(amountKobo)
    : 'part now';
  document.getElementById('part-remainder').textContent =
    amountKobo && remainingKobo > 0 ? `the other ${formatNaira(remainingKobo)}` : 'the rest';
}

/** Removing `line`, or changing one that shows a refusal, still submits the form. */
function enhanceBasketLine(line, onChange) {
  const [removeButton, addButton] = line.querySelectorAll('.stepper button');
  if (line.querySelector('[role="alert"]')) {
    return;
  }

  function changeQuantity(event, step) {
    const quantity = Number(line.dataset.quantity) + step;
    if (quantity === 0) {
      removeButton.value = `${line.dataset.variantId}_0`;
      return;
    }
    event.preventDefault();
    line.dataset.quantity = quantity;
    line.querySelector('.stepper b').textContent = quantity;
    line.querySelector('[data-line-total]').textContent = formatNaira(
      quantity * line.dataset.priceKobo,
    );
    addButton.disabled = quantity === Number(line.dataset.maxQuantity);
    onChange();
  }

  removeButton.addEventListener('click', event => changeQuantity(event, -1));
  addButton.addEventListener('click', event => changeQuantity(event, 1));
}

function enhanceBasket(form) {
  const lines = Array.from(form.querySelectorAll('[data-variant-id]'));

  function renderAmounts() {
    const totalKobo = lines.reduce(
      (sum, {dataset}) => sum + dataset.quantity * dataset.priceKobo,
      0,
    );
    form
      .querySelectorAll('[data-total]')
      .forEach(label => (label.textContent = formatNaira(totalKobo)));
    form
      .querySelectorAll('.payment-choice')
      .forEach(choice => renderPartPayment(choice, totalKobo));
  }

  /** The form posts to the page's URL, from which the server reads the lines. */
  function applyQuantities() {
    const selection = lines
      .map(({dataset}) => `${dataset.variantId}_${dataset.quantity}`)
      .join('.');
    history.replaceState(null, '', `?basket=${selection}`);
    form.elements.selection.value = selection;
    form.querySelector('.basket-header a').search = `?selection=${selection}`;
    renderAmounts();
  }

  lines.forEach(line => enhanceBasketLine(line, applyQuantities));
  form.addEventListener('input', renderAmounts);
  renderAmounts();
}

document.querySelectorAll('.products').forEach(enhanceProductsForm);
document.querySelectorAll('.basket').forEach(enhanceBasket);
