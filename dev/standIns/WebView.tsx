import {useEffect, useRef} from 'react';
import type {WebViewProps} from '../../src/device/webView';

const frameStyle = {flex: 1, border: 0};

/** An iframe's navigations cannot be intercepted, so the fake checkout page posts them as messages. */
export function WebView({url, shouldLoadUrl, onLoadEnd, onLoadError}: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({source, data}: MessageEvent<{navigationUrl?: string}>) {
      const frame = frameRef.current;
      const navigationUrl = source === frame?.contentWindow && data.navigationUrl;
      if (navigationUrl && shouldLoadUrl(navigationUrl)) {
        frame.src = navigationUrl;
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [shouldLoadUrl]);

  // An iframe reports a failed load as an ordinary one.
  const handleLoad = () => (navigator.onLine ? onLoadEnd() : onLoadError());

  return (
    <iframe ref={frameRef} title="Checkout" src={url} style={frameStyle} onLoad={handleLoad} />
  );
}
