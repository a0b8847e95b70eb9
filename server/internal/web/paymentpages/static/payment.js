// Polls in place of reloading, so that a dropped connection does not leave the payer on a browser error.
const pollIntervalMs = 2000;
const checkTimeoutMs = 2 * 60 * 1000;
const {paymentId} = document.currentScript.dataset;

async function fetchStatus() {
  try {
    const response = await fetch(`/payments/${paymentId}`);
    return response.ok ? (await response.json()).status : 'pending';
  } catch {
    return 'pending';
  }
}

async function pollPayment() {
  if ((await fetchStatus()) === 'pending') {
    setTimeout(pollPayment, pollIntervalMs);
  } else {
    location.replace(`/p/${paymentId}/return`);
  }
}

setTimeout(pollPayment, pollIntervalMs);
setTimeout(() => location.replace(`/p/${paymentId}`), checkTimeoutMs);
