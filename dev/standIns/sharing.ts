import type {Sharing} from '../../src/device/types';

/** Shows `text` in the panel beside the preview, in place of the share sheet. */
function reportSharedText(text: string): void {
  sessionStorage.setItem('sharedText', text);
}

export const sharing: Sharing = {
  shareText: async message => reportSharedText(message),
  async shareFile({name, mimeType, text}) {
    const href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
    Object.assign(document.createElement('a'), {href, download: name}).click();
  },
  copyText(text) {
    reportSharedText(text);
    navigator.clipboard.writeText(text).catch(console.warn);
  },
  async openUrl(url) {
    reportSharedText(url);
    // The preview contacts no host but this computer.
    if (new URL(url).hostname === window.location.hostname) {
      window.open(url, '_blank', 'noopener');
    }
  },
};
