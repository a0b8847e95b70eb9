import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../api/types';
import {IconBadge} from '../../components/graphics/IconBadge';
import {DividedRows} from '../../components/layout/Divider';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {AmountStatus} from '../../components/lists/AmountStatus';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {formatDate} from '../../utils/dates';
import {formatNaira} from '../../utils/money';
import {getFirstName, joinDetails} from '../../utils/text';

type Payment = Schemas['PledgePayment'];

export function PaymentList({payments}: {payments: Payment[]}) {
  const {t} = useTranslation();
  return (
    <View>
      <SectionHeader title={t('pledges.payments.title')} />
      {payments.length === 0 && <Text color="textSecondary">{t('pledges.payments.empty')}</Text>}
      <DividedRows>
        {payments.map(payment => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </DividedRows>
    </View>
  );
}

function PaymentRow({payment}: {payment: Payment}) {
  const {t} = useTranslation();
  const {method, isCounted, recordedByName} = payment;
  const isRecorded = method !== 'checkout';
  const tone = isCounted ? 'success' : 'neutral';
  const reversal = isRecorded ? 'voided' : 'refunded';
  return (
    <ListRow
      title={formatDate(payment.receivedAt)}
      caption={joinDetails(
        isRecorded ? t(`giftBook.methods.${method}`) : t('pledges.payments.throughAriya'),
        recordedByName && t('pledges.payments.recordedBy', {name: getFirstName(recordedByName)}),
      )}
      avatar={<IconBadge icon={isCounted ? Check : Undo2} tone={tone} />}
      trailing={
        <AmountStatus
          amount={formatNaira(payment.amountKobo)}
          label={t(`pledges.payments.${isCounted ? 'counted' : reversal}`)}
          tone={tone}
        />
      }
    />
  );
}
