// The server prefers a typed amount to a preset, so choosing one clears the other.
const amountInput = document.querySelector('#amount');

for (const preset of document.querySelectorAll('[name="preset"]')) {
  preset.addEventListener('click', () => (amountInput.value = ''));
  amountInput.addEventListener('input', () => (preset.checked = false));
}
