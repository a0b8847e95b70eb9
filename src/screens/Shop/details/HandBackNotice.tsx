import HandCoins from 'lucide-react-native/icons/hand-coins';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecordHandBack} from '../../../api/shop';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/indicators/Notice';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {formatNaira} from '../../../utils/money';

/** The recorded money that refunds have left for staff to return, until they confirm that they have. */
export function HandBackNotice({order}: {order: Schemas['ShopOrder']}) {
  const {t} = useTranslation();
  const recordHandBack = useRecordHandBack(order);
  // The dialog keeps its amount while the order reloads, so the user confirms what they read.
  const [confirmingKobo, setConfirmingKobo] = useState<number>();
  return (
    <>
      {order.handBackKobo > 0 && (
        <Notice
          tone="warning"
          icon={HandCoins}
          title={t('shop.handBack.title', {amount: formatNaira(order.handBackKobo)})}
          message={t('shop.handBack.message')}
          trailing={
            <Button
              label={t('shop.handBack.open')}
              accessibilityLabel={t('shop.handBack.openLabel')}
              variant="outline"
              size="small"
              requiresNetwork
              onPress={() => setConfirmingKobo(order.handBackKobo)}
            />
          }
        />
      )}
      {confirmingKobo !== undefined && (
        <ConfirmDialog
          title={t('shop.handBack.confirmTitle', {amount: formatNaira(confirmingKobo)})}
          message={t('shop.handBack.confirmMessage')}
          confirmLabel={t('shop.handBack.confirm')}
          cancelLabel={t('shop.handBack.notYet')}
          sendWrite={() => recordHandBack.mutateAsync(confirmingKobo)}
          onClose={() => setConfirmingKobo(undefined)}
        />
      )}
    </>
  );
}
