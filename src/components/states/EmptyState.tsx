import {Image, StyleSheet, View} from 'react-native';
import {illustrations} from '../../assets/illustrations';
import {spacing} from '../../constants/layout';
import {Button, type ButtonProps} from '../Button';
import {Text} from '../Text';

export interface EmptyStateProps {
  illustration: keyof typeof illustrations;
  title: string;
  message: string;
  action?: ButtonProps;
  isOnDark?: boolean;
}

export function EmptyState({illustration, title, message, action, isOnDark}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <Image
        aria-hidden
        source={illustrations[illustration]}
        resizeMode="contain"
        style={styles.illustration}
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
  action: {marginTop: spacing.lg},
});
