import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import appIcon from '../../assets/illustrations/app-icon.png';
import type {ColorName} from '../../constants/colors';
import {Text} from '../text/Text';

export function Wordmark({size = 34, color}: {size?: number; color?: ColorName}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.row, {gap: size / 4}]}>
      <Image source={appIcon} style={{width: size, height: size, borderRadius: size / 4}} />
      <Text
        variant="displayLarge"
        color={color}
        allowFontScaling={false}
        style={{fontSize: size * 1.1, lineHeight: size * 1.3}}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
});
