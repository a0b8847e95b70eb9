import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Notice} from '../../../components/indicators/Notice';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {DetailRow} from '../../../components/lists/DetailRow';
import {Text} from '../../../components/text/Text';
import {formatNaira} from '../../../utils/money';
import {BuyerMessageNote} from './BuyerMessageNote';

type Preview = Schemas['ShopRefundPreview'];

const amountNames = [
  'onlineKobo',
  'walletDebitKobo',
  'handBackKobo',
  'remainingTotalKobo',
  'remainingOwedKobo',
] as const;

/** A shortfall from earlier refunds does not delay one that takes nothing from the wallet. */
export function hasShortfall({onlineKobo, shortfallKobo}: Preview): boolean {
  return onlineKobo > 0 && shortfallKobo > 0;
}

interface RefundPreviewProps {
  order: Schemas['ShopOrder'];
  title: string;
  preview: Preview;
}

export function RefundPreview({order, title, preview}: RefundPreviewProps) {
  const {t} = useTranslation();
  const keepsAllPayments = order.paidKobo > 0 && preview.onlineKobo + preview.handBackKobo === 0;
  return (
    <>
      <Text variant="bodyLarge" weight="semibold">
        {title}
      </Text>
      {hasShortfall(preview) && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('shop.refund.shortfall.title', {amount: formatNaira(preview.shortfallKobo)})}
          message={t('shop.refund.shortfall.message')}
        />
      )}
      <Card variant="muted" hasRows>
        <DividedRows>
          {amountNames
            .filter(name => preview[name] > 0)
            .map(name => (
              <DetailRow
                key={name}
                label={t(`shop.refund.amounts.${name}`)}
                value={formatNaira(preview[name])}
              />
            ))}
        </DividedRows>
      </Card>
      {keepsAllPayments && <Text>{t('shop.refund.keepsPayments')}</Text>}
      <Text color="textSecondary">
        {t(order.collectedAt ? 'shop.refund.collectedNote' : 'shop.refund.note')}
      </Text>
      <BuyerMessageNote order={order} />
    </>
  );
}
