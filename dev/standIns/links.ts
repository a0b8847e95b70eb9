import type {LinkSource} from '../../src/device/types';

/** Starts the app from a link with /app.html?link=<url>. */
export const links: LinkSource = {
  subscribe(listener) {
    const url = new URLSearchParams(window.location.search).get('link');
    if (url) {
      listener(url);
    }
    return () => {};
  },
};
