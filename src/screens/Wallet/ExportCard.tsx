import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {useOpenClosingAccount} from '../../api/closingAccount';
import {useShareWalletFile, type WalletFile} from '../../api/wallet';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';
import {IconBadge} from '../../components/graphics/IconBadge';
import {IconButton} from '../../components/buttons/IconButton';
import {ListRow} from '../../components/lists/ListRow';
import type {IconComponent} from '../../constants/icons';

export function ExportCard({eventId}: {eventId: string}) {
  return (
    <Card hasRows>
      <DividedRows>
        <ClosingAccountRow eventId={eventId} />
        <ExportRow eventId={eventId} file="statement" icon={FileSpreadsheet} />
        <ExportRow eventId={eventId} file="gift-list" icon={Heart} />
      </DividedRows>
    </Card>
  );
}

function ClosingAccountRow({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const openClosingAccount = useOpenClosingAccount(eventId);
  return (
    <ListRow
      title={t('wallet.exports.closingAccount.title')}
      caption={t('wallet.exports.closingAccount.caption')}
      leading={<IconBadge icon={FileText} />}
      action={
        <IconButton
          icon={Printer}
          label={t('wallet.exports.closingAccount.action')}
          requiresNetwork
          isLoading={openClosingAccount.isPending}
          onPress={openClosingAccount.mutate}
        />
      }
    />
  );
}

interface ExportRowProps {
  eventId: string;
  file: WalletFile;
  icon: IconComponent;
}

function ExportRow({eventId, file, icon}: ExportRowProps) {
  const {t} = useTranslation();
  const shareFile = useShareWalletFile(eventId, file);
  return (
    <ListRow
      title={t(`wallet.exports.${file}.title`)}
      caption={t(`wallet.exports.${file}.caption`)}
      leading={<IconBadge icon={icon} />}
      action={
        <IconButton
          icon={Share}
          label={t(`wallet.exports.${file}.action`)}
          requiresNetwork
          isLoading={shareFile.isPending}
          onPress={shareFile.mutate}
        />
      }
    />
  );
}
