import {pressButton} from './app';

/** Presses the app's button that opens the closing account, and returns the browser's new page. */
export async function openClosingAccount(page, buttonName) {
  const accountPage = page.context().waitForEvent('page');
  await pressButton(page, buttonName);
  return accountPage;
}

/** Prints `page`, to `path` if there is one, and returns the number of sheets. */
export async function countPrintedPages(page, path) {
  const pdf = await page.pdf({path, preferCSSPageSize: true});
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}
