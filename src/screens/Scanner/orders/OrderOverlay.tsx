import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {getScannedId} from '../../../db/scan';
import type {CheckInStore} from '../../../sync/CheckInStore';
import {searchOrders} from '../../../sync/orderSearch';
import type {OpenOverlay} from '../panelProps';
import {RecentScansSheet} from '../sheets/RecentScansSheet';
import {SearchSheet} from '../sheets/SearchSheet';
import {OrderMatchRow} from './OrderMatchRow';
import {formatBuyerName, formatOrderScan} from './orderText';
import type {Collecting} from './useCollecting';

interface OrderOverlayProps {
  overlay: OpenOverlay;
  checkIns: CheckInStore;
  collecting: Collecting;
  onClose: () => void;
}

/** Renders the open sheet or dialog of the order checkpoint. */
export function OrderOverlay({overlay, checkIns, collecting, onClose}: OrderOverlayProps) {
  const {t} = useTranslation();
  const {processor} = collecting;
  const {orders} = checkIns;

  switch (overlay.name) {
    case 'search':
      return (
        <SearchSheet
          checkIns={checkIns}
          checkpoint={processor.checkpoint}
          findMatches={query => searchOrders(orders.listOrders(), query)}
          renderMatch={(order, onSelect) => (
            <OrderMatchRow key={order.id} processor={processor} order={order} onSelect={onSelect} />
          )}
          onSelect={order => collecting.collectOrder(order.id)}
          onClose={onClose}
        />
      );
    case 'recent':
      return (
        <RecentScansSheet
          recorder={processor}
          caption={processor.checkpoint.name}
          describeScan={scan => {
            const order = orders.findOrder(getScannedId(scan));
            return {name: formatBuyerName(order), details: formatOrderScan(scan, order)};
          }}
          onClose={onClose}
        />
      );
    case 'undo':
      return (
        <ConfirmDialog
          title={t('scanner.orders.undoTitle')}
          message={t('scanner.orders.undoMessage')}
          confirmLabel={t('scanner.undo')}
          isDestructive
          onConfirmed={() => collecting.undoCollection(overlay.scannedId)}
          onClose={onClose}
        />
      );
    case 'confirmUnpaid':
      return (
        <ConfirmDialog
          title={t('scanner.orders.confirmTitle')}
          message={t('scanner.orders.confirmMessage')}
          confirmLabel={t('scanner.orders.handOver')}
          onConfirmed={() => collecting.collectUnpaidOrder(overlay.orderId)}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
}
