import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {WebView} from './WebView';

jest.mock('react-native-webview', () => ({WebView: 'NativeWebView'}));

function renderWebView(shouldLoadUrl = () => false) {
  const injectJavaScript = jest.fn();
  const onLoadError = jest.fn();
  render(
    <WebView
      url="https://checkout.example.com"
      shouldLoadUrl={shouldLoadUrl}
      onLoadEnd={jest.fn()}
      onLoadError={onLoadError}
    />,
    {createNodeMock: () => ({injectJavaScript})},
  );
  return {nativeProps: screen.root.props, onLoadError, injectJavaScript};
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

test('leaves new windows to iOS, which keeps the body of a form that opens one', () => {
  expect(Boolean(renderWebView().nativeProps.onOpenWindow)).toBe(Platform.OS === 'android');
});

describe('a new window on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => jest.restoreAllMocks());

  function openWindow(targetUrl, isAllowed) {
    const shouldLoadUrl = jest.fn(() => isAllowed);
    const {nativeProps, injectJavaScript} = renderWebView(shouldLoadUrl);
    nativeProps.onOpenWindow({nativeEvent: {targetUrl}});
    return {shouldLoadUrl, injectJavaScript};
  }

  test('passes an app link to shouldLoadUrl and keeps the page', () => {
    const {shouldLoadUrl, injectJavaScript} = openWindow('bankapp://pay', false);

    expect(shouldLoadUrl).toHaveBeenCalledWith('bankapp://pay');
    expect(injectJavaScript).not.toHaveBeenCalled();
  });

  test('loads a web page in the same view', () => {
    const {injectJavaScript} = openWindow('https://bank.example.com/pay', true);

    expect(injectJavaScript).toHaveBeenCalledWith(
      'location.assign("https://bank.example.com/pay");',
    );
  });

  test('does not replace the page with a blank one', () => {
    expect(openWindow('about:blank', true).injectJavaScript).not.toHaveBeenCalled();
  });
});
