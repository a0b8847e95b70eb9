import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {Text, type TextProps} from '../text/Text';

const maxShortTitleLength = 30;

interface CoverTitleProps extends Pick<TextProps, 'role' | 'align' | 'numberOfLines'> {
  title: string;
  /** The size of a short title at a regular width. */
  variant?: 'displayMedium' | 'displayLarge';
}

/** An event's title on its cover. A long one is set smaller, so that it shows in full. */
export function CoverTitle({title, variant = 'displayMedium', ...props}: CoverTitleProps) {
  const shortTitleVariant = useIsCompactWidth() ? 'displayMedium' : variant;
  return (
    <Text
      {...props}
      variant={title.length > maxShortTitleLength ? 'displaySmall' : shortTitleVariant}
      color="textOnDark">
      {title}
    </Text>
  );
}
