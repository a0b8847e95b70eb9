import {useState, type PropsWithChildren} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import {IsModalOpeningContext} from '../inputs/useAutoFocus';
import type {Overlay} from './useOverlay';

interface ModalLayerProps {
  overlay: Overlay;
  position: 'bottom' | 'center' | 'fullScreen';
  /** Called for a press on the backdrop and for the hardware back button. */
  onDismiss: () => void;
}

/** The only user of react-native-modal. */
export function ModalLayer({
  overlay,
  position,
  onDismiss,
  children,
}: PropsWithChildren<ModalLayerProps>) {
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const [isOpening, setIsOpening] = useState(true);
  const isSliding = !useReducedMotion() && position === 'bottom';
  const durationMs = isSliding ? 280 : 150;
  // onModalHide runs before UIKit has dismissed the modal. Android never calls onDismiss.
  const closeHandler =
    Platform.OS === 'ios'
      ? {onDismiss: overlay.finishClosing}
      : {onModalHide: overlay.finishClosing};
  // Screen readers use the overlay's own Close or Cancel button.
  const backdrop = (
    <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.backdrop} />
  );
  return (
    <Modal
      isVisible={overlay.isVisible}
      onModalShow={() => setIsOpening(false)}
      {...closeHandler}
      customBackdrop={backdrop}
      onBackButtonPress={onDismiss}
      useNativeDriver
      // The library's remedy for a flash of the content under the native driver.
      hideModalContentWhileAnimating
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={position === 'fullScreen' ? 1 : 0.65}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        // A closing overlay ignores presses, so a second tap cannot submit it again.
        pointerEvents={overlay.isVisible ? 'box-none' : 'none'}
        style={[
          styles.layer,
          position === 'center' && styles.centered,
          {marginTop: insets.top + spacing.sm},
        ]}>
        <IsModalOpeningContext value={isOpening}>{children}</IsModalOpeningContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.surfaceDark},
  layer: {flex: 1, justifyContent: 'flex-end'},
  centered: {justifyContent: 'center', paddingHorizontal: spacing.xxl},
});
