import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {DetailRow} from '../../../components/lists/DetailRow';
import type strings from '../../../locales/en/giftBook.json';
import {i18n} from '../../../locales/i18n';
import {formatDateTime} from '../../../utils/dates';
import {formatNaira} from '../../../utils/money';
import {joinDetails} from '../../../utils/text';
import {DetailCard} from '../../Wallet/DetailCard';
import {describePurpose, isRecorded} from '../giftLabels';

/** A detail without a value is left out. */
type Detail = [name: keyof typeof strings.details.labels, value: string | false | undefined];

interface GiftDetailsProps {
  gift: Schemas['Gift'];
  giftStyle: Schemas['GiftStyle'];
}

function listPaymentDetails(gift: Schemas['Gift']): Detail[] {
  const isInWallet = gift.status === 'succeeded';
  return [
    ['paidAt', formatDateTime(gift.createdAt)],
    ['refunded', gift.refundedKobo > 0 && formatNaira(gift.refundedKobo)],
    ['fee', isInWallet && formatNaira(gift.feeKobo)],
    ['net', isInWallet && formatNaira(gift.netKobo)],
  ];
}

function listRecordDetails(gift: Schemas['Gift']): Detail[] {
  const deletedAccount = i18n.t('giftBook.deletedAccount');
  return [
    ['note', gift.note],
    ['recordedAt', formatDateTime(gift.createdAt)],
    ['recordedBy', gift.recordedByName ?? deletedAccount],
    ['voidedAt', gift.voidedAt && formatDateTime(gift.voidedAt)],
    ['voidedBy', gift.voidedAt && (gift.voidedByName ?? deletedAccount)],
    ['voidReason', gift.voidReason],
  ];
}

export function GiftDetails({gift, giftStyle}: GiftDetailsProps) {
  const {t} = useTranslation();
  const details: Detail[] = [
    ['purpose', joinDetails(describePurpose(gift, giftStyle), gift.roundTitle)],
    ['method', t(`giftBook.methods.${gift.method}`)],
    ...(isRecorded(gift) ? listRecordDetails(gift) : listPaymentDetails(gift)),
  ];
  return (
    <DetailCard>
      {details.map(([name, value]) =>
        value ? (
          <DetailRow key={name} label={t(`giftBook.details.labels.${name}`)} value={value} />
        ) : null,
      )}
    </DetailCard>
  );
}
