import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Notice} from '../../components/indicators/Notice';
import {formatNaira} from '../../utils/money';
import {joinDetails} from '../../utils/text';

const appearances = {
  pending: {tone: 'warning', icon: Clock},
  succeeded: {tone: 'success', icon: CircleCheck},
  failed: {tone: 'error', icon: CircleAlert},
  returned: {tone: 'warning', icon: Undo2},
  refunded: {tone: 'warning', icon: Undo2},
} as const;

type NoticeStatus = keyof typeof appearances;

interface PaymentNoticeProps {
  /** Undefined until the server has answered. */
  payment?: Schemas['Payment'];
  renderAction?: (tone: (typeof appearances)[NoticeStatus]['tone']) => ReactNode;
}

export function PaymentNotice({payment, renderAction}: PaymentNoticeProps) {
  const {t} = useTranslation();
  const status = getNoticeStatus(payment);
  return (
    <Notice
      {...appearances[status]}
      title={t(`checkout.banner.${status}`)}
      message={payment && joinDetails(formatNaira(payment.amountKobo), payment.eventTitle)}
      trailing={renderAction?.(appearances[status].tone)}
    />
  );
}

function getNoticeStatus(payment?: Schemas['Payment']): NoticeStatus {
  if (payment?.returnReason) {
    return 'returned';
  }
  return payment?.refunds.length ? 'refunded' : payment?.status ?? 'pending';
}
