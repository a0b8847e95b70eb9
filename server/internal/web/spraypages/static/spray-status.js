// Hides the form while the host has paused gifting. The form stays in the page, so no input is lost.
const pollIntervalMs = 5000;
const form = document.getElementById('spray-form');

function showStatus({isOpen, restriction, roundTitle, transferAccount}) {
  form.hidden = !isOpen;
  document
    .querySelectorAll('.pay-tabs, .pay-choice')
    .forEach(control => (control.hidden = !transferAccount));
  document.getElementById('kicker').hidden = !isOpen;
  document.getElementById('active-round').hidden = !isOpen || !roundTitle;
  document.getElementById('round-title').textContent = roundTitle;
  document.getElementById('gifting-closed').hidden = isOpen;
  document.getElementById('closed-reason').textContent = isOpen ? '' : `${restriction.reason}.`;
  document.getElementById('check-again').hidden = isOpen || !restriction.isTemporary;
}

/** A failed request changes nothing: the next poll tries again, and the server checks a submitted form. */
async function refreshStatus() {
  if (document.hidden) {
    return;
  }
  const page = await fetch(form.dataset.statusPath)
    .then(response => response.ok && response.json())
    .catch(() => undefined);
  if (page) {
    showStatus(page);
  }
}

setInterval(refreshStatus, pollIntervalMs);
document.addEventListener('visibilitychange', refreshStatus);
document.getElementById('check-again').addEventListener('click', event => {
  // Following the link would lose the input.
  event.preventDefault();
  refreshStatus();
});
