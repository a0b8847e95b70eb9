import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

const maxScale = 5;
const doubleTapScale = 2.5;
const maxTapDistance = 16;

interface Size {
  width: number;
  height: number;
}

/** Limits `offset` so that centred content leaves no gap at the edge of its frame. */
function clampOffset(offset: number, contentLength: number, frameLength: number): number {
  'worklet';
  const overflow = Math.max(contentLength - frameLength, 0) / 2;
  return clamp(offset, -overflow, overflow);
}

/** Lets a pinch or a double tap enlarge `content`, which is centred in `frame`, and a drag move it. */
export function useZoom(content: Size, frame: Size) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange}) => {
      scale.value = clamp(scale.value * scaleChange, 1, maxScale);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      offsetX.value = clampOffset(
        offsetX.value + changeX,
        content.width * scale.value,
        frame.width,
      );
      offsetY.value = clampOffset(
        offsetY.value + changeY,
        content.height * scale.value,
        frame.height,
      );
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: maxTapDistance,
    onActivate: () => {
      scale.value = withTiming(scale.value > 1 ? 1 : doubleTapScale);
    },
  });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: clampOffset(offsetX.value, content.width * scale.value, frame.width)},
      {translateY: clampOffset(offsetY.value, content.height * scale.value, frame.height)},
      {scale: scale.value},
    ],
  }));
  return {gesture: useSimultaneousGestures(pinch, pan, doubleTap), zoomStyle};
}
