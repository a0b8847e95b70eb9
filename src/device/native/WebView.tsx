import {WebView as NativeWebView} from 'react-native-webview';
import type {WebViewProps} from '../webView';

export function WebView({url, shouldLoadUrl, onLoadEnd, onLoadError}: WebViewProps) {
  return (
    <NativeWebView
      source={{uri: url}}
      // Every scheme must reach shouldLoadUrl, which decides about bank-app links.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request =>
        request.isTopFrame === false || shouldLoadUrl(request.url)
      }
      onLoadEnd={onLoadEnd}
      onError={onLoadError}
    />
  );
}
