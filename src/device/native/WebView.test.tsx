import {render, screen} from '@testing-library/react-native';
import {WebView} from './WebView';

jest.mock('react-native-webview', () => ({WebView: 'NativeWebView'}));

function renderWebView() {
  const onLoadError = jest.fn();
  render(
    <WebView
      url="https://checkout.example.com"
      shouldLoadUrl={() => false}
      onLoadEnd={jest.fn()}
      onLoadError={onLoadError}
    />,
  );
  return {nativeProps: screen.root.props, onLoadError};
}

test.each([
  ['an iOS top-level page', {url: 'https://example.com', isTopFrame: true}],
  ['an Android page, which has no isTopFrame', {url: 'https://example.com'}],
  ['an app link inside a frame', {url: 'bankapp://pay', isTopFrame: false}],
])('lets shouldLoadUrl cancel %s', (_name, request) => {
  expect(renderWebView().nativeProps.onShouldStartLoadWithRequest(request)).toBe(false);
});

test('loads a page inside a frame without asking', () => {
  const request = {url: 'https://bank.example.com/3ds', isTopFrame: false};

  expect(renderWebView().nativeProps.onShouldStartLoadWithRequest(request)).toBe(true);
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as a load error',
  eventName => {
    const {nativeProps, onLoadError} = renderWebView();

    nativeProps[eventName]();

    expect(onLoadError).toHaveBeenCalled();
  },
);

test.each([
  [403, 0],
  [502, 1],
])('reports HTTP status %d as %d load errors', (statusCode, expectedCount) => {
  const {nativeProps, onLoadError} = renderWebView();

  nativeProps.onHttpError({nativeEvent: {statusCode}});

  expect(onLoadError).toHaveBeenCalledTimes(expectedCount);
});
