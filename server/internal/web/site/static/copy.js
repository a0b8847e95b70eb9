// Shows each button with a data-copy-text attribute, and reports the result in its aria-live label.
const resultDurationMs = 2000;

for (const button of document.querySelectorAll('[data-copy-text]')) {
  const label = button.querySelector('[aria-live]');
  const idleText = label.textContent;

  button.hidden = !navigator.clipboard;
  button.addEventListener('click', async () => {
    label.textContent = await navigator.clipboard.writeText(button.dataset.copyText).then(
      () => 'Copied',
      () => 'Press and hold the text to copy it',
    );
    setTimeout(() => (label.textContent = idleText), resultDurationMs);
  });
}
