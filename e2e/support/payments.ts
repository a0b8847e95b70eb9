const buttonNames = {
  success: /^Pay ₦/,
  transfer: 'Send a delayed transfer',
  'wrong-amount': 'Transfer the wrong amount',
  decline: 'Decline the card',
  cancel: 'Cancel payment',
};

/** Submits the fake checkout without a browser. A success returns once its webhook is answered. */
export async function payCheckout({checkoutUrl}, outcome = 'success') {
  const response = await fetch(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({outcome}),
    redirect: 'manual',
  });
  if (response.status >= 400) {
    throw new Error(`POST ${checkoutUrl} returned ${response.status}`);
  }
}

/** Presses a button of the fake checkout, once a guest page has redirected to it. */
export async function payOnWeb(page, outcome = 'success') {
  await page.waitForURL('**/paystack/checkout/*');
  await page.getByRole('button', {name: buttonNames[outcome]}).click();
}

/** Presses a button of the fake checkout inside the app's WebView. */
export async function payInApp(page, outcome = 'success') {
  await page
    .frameLocator('iframe[src*="/paystack/checkout/"]')
    .getByRole('button', {name: buttonNames[outcome]})
    .click();
}
