import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenClosingAccount} from '../../../api/closingAccount';
import {useShareWalletFile} from '../../../api/wallet';
import {EventHeader} from '../../../components/layout/EventHeader';
import {ActionSheet} from '../../../components/overlays/ActionSheet';

export function GiftBookHeader({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const shareGiftList = useShareWalletFile(eventId, 'gift-list');
  const openClosingAccount = useOpenClosingAccount(eventId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const printAction = {
    icon: Printer,
    label: t('wallet.exports.title'),
    requiresNetwork: true,
    isLoading: shareGiftList.isPending || openClosingAccount.isPending,
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      <EventHeader eventId={eventId} title={t('giftBook.title')} actions={[printAction]} />
      {isSheetOpen && (
        <ActionSheet
          title={t('wallet.exports.title')}
          actions={[
            {
              icon: FileText,
              label: t('wallet.exports.closingAccount.action'),
              caption: t('wallet.exports.closingAccount.caption'),
              onPress: () => openClosingAccount.mutate(),
            },
            {
              icon: FileSpreadsheet,
              label: t('wallet.exports.gift-list.action'),
              caption: t('wallet.exports.gift-list.caption'),
              onPress: () => shareGiftList.mutate(),
            },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
