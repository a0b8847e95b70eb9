import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../components/graphics/Icon';
import {Text} from '../components/text/Text';
import {Touchable} from '../components/buttons/Touchable';
import {colors} from '../constants/colors';
import {contentWidthStyle, radii, spacing} from '../constants/layout';

const tabs = [
  {name: 'Home', icon: House},
  {name: 'Discover', icon: Compass},
  {name: 'Passes', icon: Ticket},
  {name: 'Profile', icon: UserRound},
] as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  return (
    <View style={[styles.bar, {paddingBottom: Math.max(insets.bottom, spacing.sm)}]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({name, icon}) => {
          const isActive = state.routes[state.index]?.name === name;
          const color = isActive ? 'textBrand' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}>
              <View style={[styles.pill, isActive && styles.activePill]}>
                <Icon icon={icon} color={color} size={22} />
              </View>
              <Text
                variant="caption"
                weight={isActive ? 'semibold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={1.4}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
  tabs: {...contentWidthStyle, flexDirection: 'row', paddingHorizontal: spacing.md},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 6},
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  activePill: {backgroundColor: colors.primaryMuted},
});
