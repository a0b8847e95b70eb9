import {Text, type TextProps} from './Text';

export function FieldError({
  message,
  ...props
}: {message?: string} & Pick<TextProps, 'align' | 'style'>) {
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" color="error" {...props}>
      {message}
    </Text>
  );
}
