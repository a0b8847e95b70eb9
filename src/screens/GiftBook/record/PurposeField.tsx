import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/graphics/Icon';
import {ChoiceSheet, type Choice} from '../../../components/overlays/ChoiceSheet';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {controlHeight, radii, spacing} from '../../../constants/layout';

interface PurposeFieldProps {
  purposes: Choice[];
  value: string;
  onChange: (value: string) => void;
}

export function PurposeField({purposes, value, onChange}: PurposeFieldProps) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A co-host can delete the chosen fund while the form is open.
  const title =
    purposes.find(purpose => purpose.value === value)?.title ?? t('giftBook.record.missingPurpose');

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View style={styles.field}>
      <Text weight="semibold">{t('giftBook.record.purpose')}</Text>
      <Touchable
        aria-label={t('giftBook.record.purposeLabel', {title})}
        onPress={openSheet}
        style={styles.control}>
        <Text variant="bodyLarge" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      {isSheetOpen && (
        <ChoiceSheet
          title={t('giftBook.record.purpose')}
          choices={purposes}
          onChosen={choice => onChange(choice.value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  control: {
    minHeight: controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
  },
  title: {flex: 1},
});
