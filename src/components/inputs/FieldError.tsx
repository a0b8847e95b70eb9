import {StyleSheet} from 'react-native';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {useVoiceOverAnnouncement} from '../../utils/useVoiceOverAnnouncement';
import {ErrorAnchor} from '../layout/ErrorScrollView';
import {Text, type TextProps} from '../text/Text';

export function FieldError({
  message,
  isOnDark,
  style,
  ...props
}: {message?: string; isOnDark?: boolean} & Pick<TextProps, 'align' | 'style'>) {
  useVoiceOverAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <ErrorAnchor>
      <Text
        role="alert"
        aria-live="polite"
        color="error"
        style={[isOnDark && styles.onDark, style]}
        {...props}>
        {message}
      </Text>
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  onDark: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.badge,
    overflow: 'hidden',
    backgroundColor: colors.errorSubtle,
  },
});
