import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../api/connectivity';
import {Notice} from '../indicators/Notice';

/** Says why a form's `requiresNetwork` button is disabled, where no StaleDataBanner is in view. */
export function OfflineNotice() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : <Notice tone="warning" icon={WifiOff} title={t('common.reconnect')} />;
}
