import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {IconButton} from '../../../components/buttons/IconButton';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {Text} from '../../../components/text/Text';
import {screenPadding, spacing} from '../../../constants/layout';
import {formatNaira} from '../../../utils/money';

export interface PaidGiftProps {
  paymentId: string;
  stack: Schemas['NoteStack'];
  onClose: () => void;
  onSprayAgain: (publicSlug: string) => void;
}

interface PaidHeaderProps extends Omit<PaidGiftProps, 'onSprayAgain'> {
  title: string;
  instruction?: string;
}

export function PaidHeader({
  paymentId,
  stack,
  title,
  instruction,
  onClose,
  children,
}: PropsWithChildren<PaidHeaderProps>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const onBoard = stack.displayName
    ? t('spray.notes.onBoard', {name: stack.displayName})
    : t('spray.notes.onBoardAnonymous');
  return (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <IconButton icon={X} label={t('common.close')} variant="onDark" onPress={onClose} />
        <View style={styles.paidChip}>
          <StatusChip
            tone="success"
            icon={Check}
            label={t('spray.notes.paid', {amount: formatNaira(stack.amountKobo)})}
          />
        </View>
        <IconButton
          icon={ReceiptText}
          label={t('checkout.receipt')}
          variant="onDark"
          onPress={() => navigation.navigate('Receipt', {paymentId})}
        />
      </View>
      <Text
        role="heading"
        variant="displayLarge"
        color="textOnDark"
        align="center"
        maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text
        variant="bodyLarge"
        color="textOnDarkSecondary"
        align="center"
        numberOfLines={4}
        maxFontSizeMultiplier={1.3}>
        {stack.hidden ? t('spray.notes.hidden') : onBoard}
        {instruction ? `\n${instruction}` : ''}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm, paddingHorizontal: screenPadding},
  topRow: {minHeight: 56, flexDirection: 'row', alignItems: 'center'},
  paidChip: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
});
