// Enhances the spray form, which also works without this script. The server validates again.
const form = document.getElementById('spray-form');
const amountInput = form.elements.amount;
const amountError = document.getElementById('amount-error');
const payButton = document.getElementById('pay-button');
const minKobo = Number(form.dataset.minKobo);
const maxKobo = Number(form.dataset.maxKobo);

// The patterns of internal/platform/money. Both are tested against testdata/amounts.json.
const currencyPrefixPattern = /^(₦|ngn|n|#) ?/;
const amountPattern =
  /^(\d{1,10}|\d{1,3}(?:[, ]\d{3}){1,2}|\d(?:[, ]\d{3}){3})(?:\.(\d{1,2}))? ?(k)?$/;
const ambiguousPattern = /^\d+(\.\d{3}|,\d{1,2})$/;

function formatNaira(kobo) {
  return `₦${(kobo / 100).toLocaleString('en', {minimumFractionDigits: kobo % 100 ? 2 : 0})}`;
}

function parseAmount(input) {
  const number = input.trim().replace(/\s+/g, ' ').toLowerCase().replace(currencyPrefixPattern, '');
  if (ambiguousPattern.test(number)) {
    return {error: 'That amount is ambiguous. Write it like 5,000 or 5.50.'};
  }
  const match = amountPattern.exec(number);
  if (!match) {
    return {error: 'Enter an amount in naira, like 5,000.'};
  }
  const [, whole, decimals = '', thousandsSuffix] = match;
  const kobo =
    Number(whole.replace(/[, ]/g, '') + decimals.padEnd(2, '0')) * (thousandsSuffix ? 1000 : 1);
  if (kobo < minKobo || kobo > maxKobo) {
    return {error: `Enter an amount from ${formatNaira(minKobo)} to ${formatNaira(maxKobo)}.`};
  }
  return {kobo, error: ''};
}

function renderAmount() {
  const input = form.elements.preset.value || amountInput.value;
  const {kobo, error} = parseAmount(input);
  amountError.textContent = input ? error : '';
  amountInput.setAttribute('aria-invalid', Boolean(amountError.textContent));
  payButton.disabled = Boolean(error);
  payButton.textContent = error ? 'Pay' : `Pay ${formatNaira(kobo)}`;
}

form.addEventListener('input', renderAmount);
form.addEventListener('submit', () => {
  payButton.textContent = 'Opening Paystack…';
});
document.getElementById('custom-choice').addEventListener('click', () => amountInput.focus());
window.addEventListener('pageshow', renderAmount);
renderAmount();
