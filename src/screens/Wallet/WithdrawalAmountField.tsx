import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, useWindowDimensions, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {FieldError} from '../../components/inputs/FieldError';
import {FilterPill} from '../../components/inputs/FilterPill';
import {inputPresets} from '../../components/inputs/inputPresets';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import {fontFamilies, inputTextStyle, typography} from '../../constants/typography';
import {formatAmountInput, formatNaira} from '../../utils/money';
import {suggestAmounts} from './withdrawalAmount';

/** The most characters that fit a 320-point screen at the large size. */
const maxLargeTextLength = 10;
const minWidthForThreePills = 375;

interface WithdrawalAmountFieldProps {
  wallet: Schemas['Wallet'];
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

export function WithdrawalAmountField({
  wallet,
  value,
  error,
  onChange,
}: WithdrawalAmountFieldProps) {
  const {t} = useTranslation();
  const available = formatNaira(wallet.availableKobo);
  const roundAmountCount = useWindowDimensions().width < minWidthForThreePills ? 1 : 2;
  const suggestions = [
    ...suggestAmounts(wallet.availableKobo, roundAmountCount).map(formatNaira),
    wallet.availableKobo > wallet.maxPayoutKobo ? formatNaira(wallet.maxPayoutKobo) : available,
  ];
  return (
    <>
      <View>
        <TextInput
          {...inputPresets.amount}
          aria-label={t('wallet.withdraw.amount')}
          placeholder={formatNaira(0)}
          placeholderTextColor={colors.borderStrong}
          cursorColor={colors.textBrand}
          allowFontScaling={false}
          maxLength={18}
          value={value}
          onChangeText={text => onChange(formatAmountInput(text))}
          style={[styles.input, value.length > maxLargeTextLength && styles.longInput]}
        />
        <FieldError message={error} align="center" />
        {!error && (
          <Text color="textSecondary" align="center">
            {t('wallet.withdraw.limits', {available, minimum: formatNaira(wallet.minPayoutKobo)})}
          </Text>
        )}
      </View>
      <View role="radiogroup" style={styles.suggestions}>
        {suggestions.map(amount => (
          <FilterPill
            key={amount}
            label={amount === available ? t('wallet.withdraw.everything') : amount}
            isSelected={amount === value}
            onPress={() => onChange(amount)}
            style={styles.suggestion}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...inputTextStyle,
    height: 56,
    padding: 0,
    fontFamily: fontFamilies.bold,
    fontSize: typography.amountLarge.fontSize,
    textAlign: 'center',
  },
  longInput: {fontSize: typography.headingLarge.fontSize},
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  suggestion: {flexGrow: 1},
});
