import {useVoiceOverAnnouncement} from '../../utils/useVoiceOverAnnouncement';
import {ErrorAnchor} from '../layout/ErrorScrollView';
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
    <ErrorAnchor>
      <Text role="alert" aria-live="polite" color="error" {...props}>
        {message}
      </Text>
    </ErrorAnchor>
  );
}
