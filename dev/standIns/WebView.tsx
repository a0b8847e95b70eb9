import type {WebViewProps} from '../../src/device/webView';

const frameStyle = {flex: 1, border: 0};

export function WebView({url, onLoadEnd}: WebViewProps) {
  return <iframe title="Checkout" src={url} style={frameStyle} onLoad={onLoadEnd} />;
}
