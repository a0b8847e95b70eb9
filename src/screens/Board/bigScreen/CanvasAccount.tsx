import Landmark from 'lucide-react-native/icons/landmark';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Icon} from '../../../components/graphics/Icon';
import {colors} from '../../../constants/colors';
import {formatAccountNumber} from '../../../utils/accountNumber';
import {CanvasText} from './CanvasText';
import {FittedParagraph} from './FittedContent';

const textProps = {size: 34, weight: 'bold', color: 'textPrimary'} as const;

export function CanvasAccount({account}: {account: Schemas['TransferDetails']}) {
  const {t} = useTranslation();
  return (
    <View style={styles.account}>
      <View style={styles.row}>
        <Icon icon={Landmark} color="textBrand" size={40} />
        <CanvasText {...textProps} weight="medium">
          {t('board.bigScreen.transferTo')}
        </CanvasText>
        <CanvasText {...textProps}>{account.bankName}</CanvasText>
        <View style={styles.name}>
          <FittedParagraph {...textProps} align="right" height={54}>
            {account.accountName}
          </FittedParagraph>
        </View>
      </View>
      <View style={styles.row}>
        <CanvasText {...textProps} size={100} lineHeight={104} isNumeric>
          {formatAccountNumber(account.accountNumber)}
        </CanvasText>
        <View style={styles.notice}>
          <CanvasText size={32} lineHeight={36} color="textPrimary" align="center">
            {t(
              account.showsSenderName ? 'board.bigScreen.nameShown' : 'board.bigScreen.nameHidden',
            )}
          </CanvasText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  account: {paddingHorizontal: 36},
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 10},
  name: {flex: 1, marginLeft: 14},
  notice: {
    width: 362,
    paddingVertical: 6,
    paddingHorizontal: 16,
    borderRadius: 20,
    backgroundColor: colors.primaryMuted,
  },
});
