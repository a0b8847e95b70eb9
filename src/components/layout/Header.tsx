import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {contentWidthStyle, minTouchSize, screenPadding, spacing} from '../../constants/layout';
import {IconButton, type IconButtonProps} from '../buttons/IconButton';
import {Text} from '../text/Text';

/** Replaces the back button, for a screen that is reused as the first of its stack. */
export const BackButtonContext = createContext<IconButtonProps | undefined>(undefined);

export interface HeaderProps {
  title?: string;
  caption?: string;
  /** A form or a checkout closes; every other screen goes back. */
  backIcon?: 'back' | 'close';
  onBack?: () => void;
  actions?: IconButtonProps[];
  isOnDark?: boolean;
}

export function Header({
  title,
  caption,
  backIcon = 'back',
  onBack,
  actions = [],
  isOnDark,
}: HeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const backButtonOverride = useContext(BackButtonContext);
  const variant = isOnDark ? 'onDark' : 'outline';
  // Equal side widths keep the title centred.
  const sideStyle = {width: Math.max(actions.length, 1) * (minTouchSize + spacing.sm)};

  return (
    <View style={styles.header}>
      <View style={[styles.back, sideStyle]}>
        <IconButton
          icon={backIcon === 'back' ? ChevronLeft : X}
          label={t(`common.${backIcon}`)}
          variant={variant}
          onPress={onBack ?? navigation.goBack}
          {...backButtonOverride}
        />
      </View>
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant="title"
            align="center"
            color={isOnDark ? 'textOnDark' : 'textPrimary'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        ) : null}
        {caption ? (
          <Text
            variant="caption"
            align="center"
            color={isOnDark ? 'textOnDarkSecondary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {caption}
          </Text>
        ) : null}
      </View>
      <View style={[styles.actions, sideStyle]}>
        {actions.map(action => (
          <IconButton key={action.label} variant={variant} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentWidthStyle,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: screenPadding,
  },
  back: {flexShrink: 1},
  titles: {flex: 1},
  actions: {flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm},
});
