/** Lets the server handle the next matching request, and gives the app a network failure for it. */
export async function dropNextResponse(page, method, urlPattern) {
  let isDropped = false;
  await page.route(urlPattern, async route => {
    if (isDropped || route.request().method() !== method) {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}

/** Holds the matching requests back until the returned function is called. */
export async function holdRequests(page, urlPattern) {
  let releaseRequests;
  const releaseSignal = new Promise(resolve => (releaseRequests = resolve));
  await page.route(urlPattern, async route => {
    await releaseSignal;
    await route.fallback();
  });
  return releaseRequests;
}
