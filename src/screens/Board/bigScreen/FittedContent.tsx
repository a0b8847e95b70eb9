import {useLayoutEffect, useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CanvasText, type CanvasTextProps} from './CanvasText';

const paragraphScales = [1, 0.94, 0.88, 0.82, 0.76, 0.7, 0.64, 0.58, 0.5, 0.44, 0.38, 0.32, 0.26];

interface FittedContentProps<Layout> {
  height: number;
  /** From the largest to the smallest. */
  layouts: Layout[];
  children: (layout: Layout) => ReactNode;
}

/**
 * Renders the first of `layouts` that fits `height`. It measures before the frame is drawn,
 * so a layout that overflows is never seen. A new `key` starts again from the first.
 */
export function FittedContent<Layout>({height, layouts, children}: FittedContentProps<Layout>) {
  const contentRef = useRef<View>(null);
  const [index, setIndex] = useState(0);
  const layout = layouts[index];

  function shrinkOverflow() {
    if (index < layouts.length - 1 && (contentRef.current?.offsetHeight ?? 0) > height) {
      setIndex(index + 1);
    }
  }
  useLayoutEffect(shrinkOverflow);

  return (
    <View style={{height}}>
      <View
        ref={contentRef}
        onLayout={shrinkOverflow}
        style={[styles.content, {minHeight: height}]}>
        {layout !== undefined && children(layout)}
      </View>
    </View>
  );
}

interface FittedParagraphProps extends CanvasTextProps {
  children: string;
  height: number;
}

/** Text that wraps, and shrinks from `size` until it fits `height`. */
export function FittedParagraph({height, size, ...props}: FittedParagraphProps) {
  const lineHeightRatio = props.isDisplay ? 1.05 : 1.12;
  return (
    <FittedContent key={props.children} height={height} layouts={paragraphScales}>
      {scale => (
        <CanvasText {...props} size={size * scale} lineHeight={size * scale * lineHeightRatio} />
      )}
    </FittedContent>
  );
}

const styles = StyleSheet.create({
  // Yoga does not limit an absolute view to its parent's height, so its overflow can be measured.
  content: {position: 'absolute', top: 0, right: 0, left: 0, justifyContent: 'center'},
});
