/** Returns another phone, which closes with the test. Each tab has its own storage and keychain. */
export function createPhone(page) {
  return page.context().newPage();
}
