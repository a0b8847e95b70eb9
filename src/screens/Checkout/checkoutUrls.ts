export type UrlAction =
  | {type: 'load' | 'block' | 'submit' | 'cancel'}
  | {type: 'openApp'; appUrl: string};

/** 3-D Secure can end here without reaching the callback URL. */
const threeDSecureCloseUrl = 'https://standard.paystack.co/close';
/** A universal link, which a WebView does not hand to its app. */
const zapUrlPrefix = 'https://joinzap.com/app/';
const pageSchemePattern = /^(https?|about|blob|data):/i;
const unsafeSchemePattern = /^(javascript|file|content|intent):/i;
const intentPattern = /^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);/;

/** Decides what to do with a navigation inside the checkout of `paymentId`. */
export function chooseUrlAction(url: string, paymentId: string): UrlAction {
  // Paystack appends a query to the callback URL.
  const address = url.replace(/[?#].*/, '');
  if (address === threeDSecureCloseUrl || address.endsWith(`/p/${paymentId}/return`)) {
    return {type: 'submit'};
  }
  if (address.endsWith(`/p/${paymentId}/cancel`)) {
    return {type: 'cancel'};
  }
  if (pageSchemePattern.test(url) && !url.startsWith(zapUrlPrefix)) {
    return {type: 'load'};
  }
  const appUrl = convertIntentUrl(url);
  return unsafeSchemePattern.test(appUrl) ? {type: 'block'} : {type: 'openApp', appUrl};
}

/** React Native cannot open Android's intent: URLs, so they become the app's own scheme. */
function convertIntentUrl(url: string): string {
  const [, target, scheme] = intentPattern.exec(url) ?? [];
  return scheme ? `${scheme}:${target}` : url;
}
