import Check from 'lucide-react-native/icons/check';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/graphics/Icon';
import {Touchable} from '../../../components/buttons/Touchable';
import {colors} from '../../../constants/colors';
import {minTouchSize, radii, screenPadding} from '../../../constants/layout';
import {themeColors} from '../../../constants/themes';
import type {EventValues} from '../../../navigation/types';

const themeNames = Object.keys(themeColors) as (keyof typeof themeColors)[];

export function ThemePicker() {
  const {t} = useTranslation();
  const {field} = useController<EventValues, 'themeColor'>({name: 'themeColor'});
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('events.form.themeColor')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.swatches}>
      {themeNames.map(name => {
        const color = themeColors[name];
        const isSelected = color === field.value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`events.themes.${name}`)}
            aria-checked={isSelected}
            onPress={() => field.onChange(color)}
            style={[styles.ring, isSelected && {borderColor: color}]}>
            <View style={[styles.swatch, {backgroundColor: color}]}>
              {isSelected && <Icon icon={Check} color="textOnDark" size={15} />}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: {flexGrow: 0, marginHorizontal: -screenPadding},
  swatches: {flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: screenPadding - 4},
  ring: {
    width: minTouchSize,
    height: minTouchSize,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  swatch: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
