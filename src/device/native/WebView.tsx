import {WebView as NativeWebView} from 'react-native-webview';
import type {WebViewProps} from '../webView';

const minServerErrorStatus = 500;

export function WebView({url, shouldLoadUrl, onLoadEnd, onLoadError}: WebViewProps) {
  return (
    <NativeWebView
      source={{uri: url}}
      // Every scheme must reach shouldLoadUrl, which decides about bank-app links.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => {
        const isEmbeddedPage = request.isTopFrame === false && request.url.startsWith('http');
        return isEmbeddedPage || shouldLoadUrl(request.url);
      }}
      onLoadEnd={onLoadEnd}
      onError={onLoadError}
      // A 4xx page stays visible: it can be a Cloudflare challenge that the payer has to pass.
      onHttpError={({nativeEvent}) => {
        if (nativeEvent.statusCode >= minServerErrorStatus) {
          onLoadError();
        }
      }}
      // A phone short of memory ends the process while the payer is in a bank app.
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
    />
  );
}
