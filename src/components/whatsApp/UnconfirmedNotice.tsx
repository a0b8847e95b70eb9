import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {useTranslation} from 'react-i18next';
import {TextButton} from '../buttons/TextButton';
import {Notice} from '../indicators/Notice';

export function UnconfirmedNotice({name, onRetry}: {name: string; onRetry: () => void}) {
  const {t} = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={CloudAlert}
      title={t('messages.queue.unconfirmed', {name})}
      trailing={<TextButton label={t('common.retry')} color="warning" onPress={onRetry} />}
    />
  );
}
