import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {StatusChip} from '../../components/indicators/StatusChip';
import {statusTones} from './orderLabels';

export function OrderStatusChip({status}: {status: Schemas['ShopOrderStatus']}) {
  const {t} = useTranslation();
  return <StatusChip label={t(`shop.statuses.${status}`)} tone={statusTones[status]} />;
}
