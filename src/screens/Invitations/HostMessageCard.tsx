import {useTranslation} from 'react-i18next';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/text/Text';

export function HostMessageCard({message}: {message: string}) {
  const {t} = useTranslation();
  if (message === '') {
    return null;
  }
  return (
    <Card variant="onDark">
      <Text weight="semibold" color="accent">
        {t('invitations.hostMessage')}
      </Text>
      <Text variant="bodyLarge" color="textOnDark">
        {message}
      </Text>
    </Card>
  );
}
