import {useVoiceOverAnnouncement} from '../../utils/useVoiceOverAnnouncement';
import {Text, type TextProps} from '../text/Text';

export function FieldError({
  message,
  ...props
}: {message?: string} & Pick<TextProps, 'align' | 'style'>) {
  useVoiceOverAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" color="error" {...props}>
      {message}
    </Text>
  );
}
