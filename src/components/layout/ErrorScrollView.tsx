import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';

/** Leaves the field and its label in view above the error. */
const errorTopMargin = 120;

const ErrorViewsContext = createContext<Set<View> | undefined>(undefined);
const scrollRequestListeners = new Set<() => void>();

/** Scrolls each mounted ErrorScrollView to its topmost error, after the pending render. */
export function scrollToFirstError(): void {
  scrollRequestListeners.forEach(listener => listener());
}

/** A ScrollView that responds to scrollToFirstError. */
export function ErrorScrollView({contentContainerStyle, children, ...props}: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());
  // As state, a request is rendered together with the form's errors, and so handled after them.
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    const countRequest = () => setRequestCount(count => count + 1);
    scrollRequestListeners.add(countRequest);
    return () => {
      scrollRequestListeners.delete(countRequest);
    };
  }, []);

  useEffect(() => {
    const content = contentRef.current;
    if (requestCount === 0 || !content) {
      return;
    }
    const frame = requestAnimationFrame(async () => {
      const tops = await Promise.all([...errorViews].map(view => measureTop(view, content)));
      if (tops.length > 0) {
        scrollRef.current?.scrollTo({y: Math.max(0, Math.min(...tops) - errorTopMargin)});
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [requestCount, errorViews]);

  return (
    <ScrollView {...props} ref={scrollRef} contentContainerStyle={styles.container}>
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
      </View>
    </ScrollView>
  );
}

/** Marks its children as an error that the enclosing ErrorScrollView can scroll to. */
export function ErrorAnchor({children}: PropsWithChildren) {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!errorViews || !view) {
      return;
    }
    errorViews.add(view);
    return () => {
      errorViews.delete(view);
    };
  }, [errorViews]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
});
