import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../../components/graphics/Avatar';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {useIsSmallScreen} from '../useIsSmallScreen';

interface BuyerRowProps {
  name: string;
  caption?: string;
  isWarning?: boolean;
  action?: ReactNode;
}

/** A smaller GuestSummary, which leaves room for the lines of an order. */
export function BuyerRow({name, caption, isWarning, action}: BuyerRowProps) {
  const isSmallScreen = useIsSmallScreen();
  return (
    <View style={styles.row}>
      {!isSmallScreen && <Avatar name={name} />}
      <View style={styles.texts}>
        <Text variant="title" color="textOnDark" numberOfLines={2}>
          {name}
        </Text>
        {caption ? (
          <Text color={isWarning ? 'warningStrong' : 'textOnDarkSecondary'}>{caption}</Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
