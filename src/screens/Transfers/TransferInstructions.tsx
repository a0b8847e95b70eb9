import EyeOff from 'lucide-react-native/icons/eye-off';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Projector from 'lucide-react-native/icons/projector';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {IconBadge} from '../../components/graphics/IconBadge';
import {Notice} from '../../components/indicators/Notice';
import {Card} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {AccountNumber, CopyNumberButton} from './AccountNumber';

interface TransferInstructionsProps {
  account: Schemas['TransferDetails'];
  fundId?: string;
}

export function TransferInstructions({account, fundId}: TransferInstructionsProps) {
  const {t} = useTranslation();
  const nameNotice = account.showsSenderName ? 'nameShown' : 'nameHidden';
  return (
    <>
      <DestinationNotice account={account} fundId={fundId} />
      <Card style={styles.card}>
        <Text color="textSecondary" align="center">
          {t('transfers.guest.instruction')}
        </Text>
        <View>
          <Text variant="title" align="center">
            {account.bankName}
          </Text>
          <AccountNumber
            accountNumber={account.accountNumber}
            variant="amountLarge"
            align="center"
          />
          <Text weight="semibold" align="center">
            {account.accountName}
          </Text>
        </View>
        <CopyNumberButton accountNumber={account.accountNumber} label={t('transfers.copyNumber')} />
      </Card>
      <View>
        <ListRow
          leading={<IconBadge icon={account.showsSenderName ? Projector : EyeOff} />}
          title={t(`transfers.guest.${nameNotice}`)}
          caption={t(`transfers.guest.${nameNotice}Hint`)}
        />
        <ListRow
          leading={<IconBadge icon={VenetianMask} />}
          title={t('transfers.guest.message')}
          caption={t('transfers.guest.messageHint')}
        />
      </View>
    </>
  );
}

/** Says where the money goes, unless a spray was chosen and it will be one. */
function DestinationNotice({account: {fund}, fundId}: TransferInstructionsProps) {
  const {t} = useTranslation();
  if (fundId !== undefined && fundId !== fund?.id) {
    return (
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={t('transfers.guest.notThisFund')}
        message={
          fund
            ? t('transfers.guest.toOtherFund', {title: fund.title})
            : t('transfers.guest.toNoFund')
        }
      />
    );
  }
  return fund ? (
    <Notice
      tone="brand"
      icon={HandHeart}
      title={t('transfers.guest.toFund', {title: fund.title})}
    />
  ) : null;
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
