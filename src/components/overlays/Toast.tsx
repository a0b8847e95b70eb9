import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {getErrorMessage} from '../../api/errors';
import {colors} from '../../constants/colors';
import {radii, screenPadding, shadows, spacing} from '../../constants/layout';
import {Icon} from '../graphics/Icon';
import {Text} from '../text/Text';

/** Clears a Screen's footer and the tab bar. */
const bottomOffset = 76;

export function showSuccessToast(message: string): void {
  showToast('success', message, 2500);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error), 6000);
}

function showToast(type: 'success' | 'error', message: string, durationMs: number): void {
  Toast.show({type, text1: message, visibilityTime: durationMs});
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast({type, text1, isVisible}: ToastConfigParams<unknown>) {
  if (!isVisible) {
    return null;
  }
  const isError = type === 'error';
  return (
    <View style={styles.toast}>
      <Icon
        icon={isError ? CircleAlert : CircleCheck}
        color={isError ? 'warningStrong' : 'successStrong'}
      />
      <Text weight="medium" color="textOnDark" style={styles.message}>
        {text1}
      </Text>
    </View>
  );
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      <View style={styles.area}>
        <Toast
          // The library's own keyboard avoidance works only on iOS.
          avoidKeyboard={false}
          config={{success: renderToast, error: renderToast}}
          position="bottom"
          bottomOffset={insets.bottom + bottomOffset}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none'},
  area: {flex: 1},
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: screenPadding,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceDarkRaised,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: {flexShrink: 1},
});
