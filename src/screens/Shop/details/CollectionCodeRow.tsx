import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useReplaceCollectionCode} from '../../../api/shop';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {ListRow} from '../../../components/lists/ListRow';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {showSuccessToast} from '../../../components/overlays/Toast';

export function CollectionCodeRow({order}: {order: Schemas['ShopOrder']}) {
  const {t} = useTranslation();
  const replaceCode = useReplaceCollectionCode(order);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title={t('shop.code.title')}
        caption={t('shop.code.hint')}
        action={
          <Button
            label={t('shop.code.replace')}
            accessibilityLabel={t('shop.code.replaceLabel')}
            variant="tonal"
            size="small"
            requiresNetwork
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('shop.code.confirmTitle')}
          message={t('shop.code.confirmMessage')}
          confirmLabel={t('shop.code.replace')}
          isDestructive
          sendWrite={replaceCode.mutateAsync}
          onConfirmed={() => showSuccessToast(t('shop.code.replaced'))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
