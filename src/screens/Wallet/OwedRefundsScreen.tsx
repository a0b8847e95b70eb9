import {useTranslation} from 'react-i18next';
import {useHasPermission} from '../../api/events';
import {useOwedRefunds, useRetryRefund} from '../../api/refunds';
import type {Schemas} from '../../api/types';
import {useWallet} from '../../api/wallet';
import {Button} from '../../components/buttons/Button';
import {Avatar} from '../../components/graphics/Avatar';
import {EventHeader} from '../../components/layout/EventHeader';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {showSuccessToast} from '../../components/overlays/Toast';
import {EmptyState} from '../../components/states/EmptyState';
import type {ScreenProps} from '../../navigation/types';
import {formatNaira} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import {ShortfallCard} from './ShortfallCard';

export function OwedRefundsScreen({route}: ScreenProps<'OwedRefunds'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const wallet = useWallet(eventId).data;
  const refunds = useOwedRefunds(eventId);
  const canManage = useHasPermission(eventId, 'manage_event');
  return (
    <Screen header={<EventHeader eventId={eventId} title={t('wallet.owed.title')} />}>
      <PagedList
        query={refunds}
        header={wallet && <ShortfallCard wallet={wallet} canTopUp={canManage} />}
        renderItem={refund => (
          <OwedRefundRow eventId={eventId} refund={refund} canRetry={canManage} />
        )}
        empty={
          <EmptyState
            illustration="gifts"
            title={t('wallet.owed.emptyTitle')}
            message={t('wallet.owed.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

interface OwedRefundRowProps {
  eventId: string;
  refund: Schemas['OwedRefund'];
  canRetry: boolean;
}

function OwedRefundRow({eventId, refund, canRetry}: OwedRefundRowProps) {
  const {t} = useTranslation();
  const retryRefund = useRetryRefund(eventId);
  const name = refund.payerName || t('wallet.transactions.anonymous');
  const hasFailed = refund.status === 'failed';

  function sendAgain() {
    retryRefund.mutate(refund.id, {
      onSuccess: () => showSuccessToast(t('wallet.owed.retried', {name})),
    });
  }

  return (
    <ListRow
      title={name}
      caption={joinDetails(
        formatNaira(refund.amountKobo),
        t(hasFailed ? 'wallet.owed.failed' : 'wallet.owed.unfunded'),
      )}
      captionColor={hasFailed ? 'error' : 'warning'}
      avatar={<Avatar name={name} />}
      action={
        hasFailed &&
        canRetry && (
          <Button
            label={t('wallet.owed.retry')}
            accessibilityLabel={t('wallet.owed.retryNamed', {name})}
            variant="tonal"
            size="small"
            requiresNetwork
            isLoading={retryRefund.isPending && retryRefund.variables === refund.id}
            onPress={sendAgain}
          />
        )
      }
    />
  );
}
