import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {FittedNumber} from '../../components/text/FittedNumber';
import {GiftNote} from '../../components/graphics/GiftNote';
import {inputPresets} from '../../components/inputs/inputPresets';
import {Text} from '../../components/text/Text';
import {TextButton} from '../../components/buttons/TextButton';
import {TextField} from '../../components/inputs/TextField';
import {Touchable} from '../../components/buttons/Touchable';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {formatNaira} from '../../utils/money';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {useIsLargeText} from '../../utils/useIsLargeText';
import type {SprayAmount} from './useSprayAmount';

interface AmountPickerProps {
  presetsKobo: number[];
  amount: SprayAmount;
  giftStyle: Schemas['GiftStyle'];
}

export function AmountPicker({presetsKobo, amount, giftStyle}: AmountPickerProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  const selectedKobo = amount.customInput === undefined ? amount.kobo : undefined;
  return (
    <>
      <View style={styles.selection}>
        {selectedKobo === undefined ? (
          <TextField
            {...inputPresets.amount}
            autoFocus
            label={t('spray.page.amount')}
            placeholder={formatNaira(0)}
            hint={amount.rangeLabel}
            error={amount.error}
            value={amount.customInput}
            onChangeText={amount.setCustomInput}
          />
        ) : (
          <PresetPreview presetKobo={selectedKobo} amount={amount} giftStyle={giftStyle} />
        )}
      </View>
      <View role="radiogroup" aria-label={t('spray.page.presets')} style={styles.chips}>
        {presetsKobo.map(presetKobo => (
          <Touchable
            key={presetKobo}
            role="radio"
            aria-checked={presetKobo === selectedKobo}
            onPress={() => amount.selectPreset(presetKobo)}
            style={[styles.chip, presetKobo === selectedKobo && styles.selectedChip]}>
            <Text variant={isCompact ? 'body' : 'bodyLarge'} weight="bold" isNumeric>
              {formatNaira(presetKobo)}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

function PresetPreview({
  presetKobo,
  amount,
  giftStyle,
}: Omit<AmountPickerProps, 'presetsKobo'> & {presetKobo: number}) {
  const {t} = useTranslation();
  const hasNotes = !useIsLargeText() && giftStyle !== 'calm';
  const noteWidth = useIsCompactWidth() ? 26 : 34;
  return (
    <View style={styles.preview}>
      {hasNotes && <GiftNote amountKobo={presetKobo} width={noteWidth} style={styles.leftNote} />}
      <View style={styles.previewTexts}>
        <FittedNumber variant="amountLarge" align="center">
          {formatNaira(presetKobo)}
        </FittedNumber>
        <View style={styles.customButton}>
          <TextButton
            icon={Pencil}
            label={t('spray.page.customAmount')}
            onPress={() => amount.setCustomInput('')}
          />
        </View>
        <Text variant="caption" color="textSecondary" align="center">
          {amount.rangeLabel}
        </Text>
      </View>
      {hasNotes && <GiftNote amountKobo={presetKobo} width={noteWidth} style={styles.rightNote} />}
    </View>
  );
}

const styles = StyleSheet.create({
  selection: {minHeight: 116, justifyContent: 'center'},
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  previewTexts: {flex: 1},
  customButton: {marginVertical: -spacing.sm, zIndex: 1},
  leftNote: {transform: [{rotate: '-18deg'}]},
  rightNote: {transform: [{rotate: '18deg'}]},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs},
  chip: {
    flexGrow: 1,
    minWidth: '20%',
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.borderButton,
    borderRadius: radii.control,
  },
  selectedChip: {borderColor: colors.primary, backgroundColor: colors.primary},
});
