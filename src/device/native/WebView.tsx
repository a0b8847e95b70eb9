import {useRef} from 'react';
import {Platform} from 'react-native';
import {WebView as NativeWebView} from 'react-native-webview';
import type {WebViewProps} from '../webView';

const minServerErrorStatus = 500;

export function WebView({url, shouldLoadUrl, onLoadEnd, onLoadError}: WebViewProps) {
  const webViewRef = useRef<NativeWebView>(null);

  function openWindowInSameView({nativeEvent: {targetUrl}}: {nativeEvent: {targetUrl: string}}) {
    if (shouldLoadUrl(targetUrl) && targetUrl.startsWith('http')) {
      webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)});`);
    }
  }

  return (
    <NativeWebView
      ref={webViewRef}
      source={{uri: url}}
      // Every scheme must reach shouldLoadUrl, which decides about bank-app links.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => {
        const isEmbeddedPage = request.isTopFrame === false && request.url.startsWith('http');
        return isEmbeddedPage || shouldLoadUrl(request.url);
      }}
      // Android gives window.open a view that is never shown. iOS already uses this one.
      onOpenWindow={Platform.OS === 'android' ? openWindowInSameView : undefined}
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
