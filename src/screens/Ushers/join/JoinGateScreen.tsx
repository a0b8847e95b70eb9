import ScanLine from 'lucide-react-native/icons/scan-line';
import {useTranslation} from 'react-i18next';
import {useGateCodePreview} from '../../../api/gateCodes';
import {Button, type ButtonProps} from '../../../components/buttons/Button';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {EmptyState, type EmptyStateProps} from '../../../components/states/EmptyState';
import {QueryScreen} from '../../../components/states/QueryScreen';
import type {ScreenProps} from '../../../navigation/types';
import {NameForm} from './NameForm';

export function JoinGateScreen({route, navigation}: ScreenProps<'JoinGate'>) {
  const {token} = route.params;
  const {t} = useTranslation();
  const query = useGateCodePreview(token);
  const {data: preview, error} = query;
  const refusalProps = {
    illustration: 'code',
    title: t('ushers.join.refusedTitle'),
    message: t('ushers.join.askAgain'),
    action: {label: t('ushers.join.scanAgain'), onPress: () => navigation.replace('ScanGateCode')},
  } as const;

  if (error?.status === 404) {
    return <MessageScreen {...refusalProps} />;
  }
  if (error?.status === 409) {
    return <MessageScreen {...refusalProps} message={error.message} />;
  }
  if (preview && preview.status !== 'open') {
    return <MessageScreen {...refusalProps} title={t(`ushers.join.${preview.status}Title`)} />;
  }
  if (preview?.canAlreadyScan) {
    return (
      <MessageScreen
        illustration="guests"
        title={t('ushers.join.alreadyTitle')}
        message={t('ushers.join.alreadyMessage')}
        action={{
          label: t('ushers.join.openScanner'),
          onPress: () => navigation.popTo('Scanner', {eventId: preview.eventId}),
        }}
      />
    );
  }
  return (
    <QueryScreen query={query}>{code => <NameForm token={token} preview={code} />}</QueryScreen>
  );
}

function MessageScreen({action, ...stateProps}: EmptyStateProps & {action: ButtonProps}) {
  return (
    <Screen header={<Header />} footer={<Button icon={ScanLine} {...action} />}>
      <ScrollContent>
        <EmptyState {...stateProps} />
      </ScrollContent>
    </Screen>
  );
}
