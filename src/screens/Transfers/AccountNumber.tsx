import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../../components/buttons/Button';
import {showSuccessToast} from '../../components/overlays/Toast';
import {FittedNumber} from '../../components/text/FittedNumber';
import type {TextProps} from '../../components/text/Text';
import {useDevice} from '../../context/services';
import {formatAccountNumber} from '../../utils/accountNumber';

interface AccountNumberProps extends Pick<TextProps, 'variant' | 'align'> {
  accountNumber: string;
}

/** A screen reader speaks the digits one by one. */
export function AccountNumber({accountNumber, ...textProps}: AccountNumberProps) {
  const {t} = useTranslation();
  const digits = accountNumber.split('').join(' ');
  return (
    <View accessible role="group" aria-label={t('transfers.numberLabel', {digits})}>
      <FittedNumber {...textProps}>{formatAccountNumber(accountNumber)}</FittedNumber>
    </View>
  );
}

interface CopyNumberButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'size'> {
  accountNumber: string;
}

export function CopyNumberButton({accountNumber, ...buttonProps}: CopyNumberButtonProps) {
  const {t} = useTranslation();
  const {sharing} = useDevice();

  function copyNumber() {
    sharing.copyText(accountNumber);
    showSuccessToast(t('transfers.copied'));
  }

  return (
    <Button
      {...buttonProps}
      accessibilityLabel={t('transfers.copyNumber')}
      icon={Copy}
      onPress={copyNumber}
    />
  );
}
