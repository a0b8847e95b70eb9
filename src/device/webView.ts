/** A browser view that fills its parent. */
export interface WebViewProps {
  url: string;
  /** Called before each top-level navigation. Returning false cancels it. */
  shouldLoadUrl: (url: string) => boolean;
  onLoadEnd: () => void;
  onLoadError: () => void;
}
