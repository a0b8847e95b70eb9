import type {Sharing} from '../../src/device/types';

/** Shows `text` in the panel beside the preview, in place of the share sheet. */
function reportSharedText(text: string): void {
  sessionStorage.setItem('sharedText', text);
}

function downloadFile(name: string, href: string): void {
  Object.assign(document.createElement('a'), {href, download: name}).click();
}

export const sharing: Sharing = {
  shareText: async message => reportSharedText(message),
  shareFile: async ({name, mimeType, text}) =>
    downloadFile(name, `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`),
  shareImage: async ({name, base64}) => downloadFile(name, `data:image/jpeg;base64,${base64}`),
  copyText(text) {
    reportSharedText(text);
    navigator.clipboard.writeText(text).catch(console.warn);
  },
  canOpenUrl: async () => true,
  async openUrl(url) {
    reportSharedText(url);
    // The preview contacts no host but this computer.
    if (new URL(url).hostname === window.location.hostname) {
      window.open(url, '_blank', 'noopener');
    }
  },
};
