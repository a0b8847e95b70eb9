/** A browser view that fills its parent. */
export interface WebViewProps {
  url: string;
  /** Called before each top-level navigation and each link to another app. Returning false cancels it. */
  shouldLoadUrl: (url: string) => boolean;
  /** Also called after a failed load. */
  onLoadEnd: () => void;
  /** Called when a page cannot be loaded or the system has ended the browser's process. */
  onLoadError: () => void;
}
