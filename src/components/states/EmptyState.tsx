import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {illustrations} from '../../assets/illustrations';
import {spacing} from '../../constants/layout';
import {Button, type ButtonProps} from '../buttons/Button';
import {Text} from '../text/Text';

/** Below this window height, a full-size illustration would push the message out of view. */
const minRegularHeight = 700;

export interface EmptyStateProps {
  illustration: keyof typeof illustrations;
  title: string;
  message: string;
  action?: ButtonProps;
  isOnDark?: boolean;
}

export function EmptyState({illustration, title, message, action, isOnDark}: EmptyStateProps) {
  const {height, fontScale} = useWindowDimensions();
  const isShort = height / fontScale < minRegularHeight;
  return (
    <View style={styles.state}>
      <Image
        aria-hidden
        source={illustrations[illustration]}
        resizeMode="contain"
        style={[styles.illustration, isShort && styles.shortIllustration]}
      />
      <Text
        role="heading"
        variant="displayMedium"
        align="center"
        color={isOnDark ? 'textOnDark' : 'textPrimary'}>
        {title}
      </Text>
      <Text align="center" color={isOnDark ? 'textOnDarkSecondary' : 'textSecondary'}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.sm},
  illustration: {width: '100%', height: 210, marginBottom: spacing.sm},
  shortIllustration: {height: 112, marginBottom: 0},
  action: {marginTop: spacing.lg},
});
