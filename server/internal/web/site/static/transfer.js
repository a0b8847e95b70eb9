// Keeps the open "Bank transfer" tab current, because the server cannot refuse a transfer. The tab also works without this script.
const pollIntervalMs = 5000;
const tabHash = '#bank-transfer';
const panel = document.getElementById('transfer');
const transferChoice = document.getElementById('transfer-choice');

function showAccount(account) {
  if (!account) {
    document.getElementById('checkout-choice').checked = true;
    document.querySelectorAll('.pay-tabs, .pay-choice').forEach(control => (control.hidden = true));
    return;
  }
  const {fundId, showsSenderName} = panel.dataset;
  const currentFundId = account.fund ? account.fund.id : '';
  if (currentFundId !== fundId || String(account.showsSenderName) !== showsSenderName) {
    // A reload would repeat the POST of a page that shows a form's error.
    location.replace(`${location.pathname}?at=${Date.now()}${tabHash}`);
  }
}

/** A failed request changes nothing, and the next poll tries again. */
async function refreshAccount() {
  if (document.hidden || !transferChoice.checked) {
    return;
  }
  const page = await fetch(panel.dataset.statusPath)
    .then(response => response.ok && response.json())
    .catch(() => undefined);
  if (page) {
    showAccount(page.transferAccount);
  }
}

if (location.hash === tabHash) {
  transferChoice.checked = true;
}
setInterval(refreshAccount, pollIntervalMs);
transferChoice.addEventListener('change', refreshAccount);
document.addEventListener('visibilitychange', refreshAccount);
