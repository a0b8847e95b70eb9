import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useEvent} from '../../../api/events';
import {useCreateGateCode, type GateCodeInput} from '../../../api/gateCodes';
import {useUsherAssignments} from '../../../api/staff';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {showErrorToast} from '../../../components/overlays/Toast';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {QueryState} from '../../../components/states/QueryState';
import {Text} from '../../../components/text/Text';
import {useDevice} from '../../../context/services';
import type {ScreenProps} from '../../../navigation/types';
import {usePassDisplay} from '../../Invitations/usePassDisplay';
import {GateCodeCard} from './GateCodeCard';
import {GateFields} from './GateFields';
import {UsherList} from './UsherList';

export function AddUsherScreen({route}: ScreenProps<'AddUsher'>) {
  const query = useEvent(route.params.eventId);
  return <QueryScreen query={query}>{event => <AddUsher event={event} />}</QueryScreen>;
}

function AddUsher({event}: {event: Schemas['Event']}) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const ushers = useUsherAssignments(event.id);
  const createCode = useCreateGateCode(event.id);
  const [input, setInput] = useState<GateCodeInput>({gateName: t('ushers.add.defaultGate')});
  const {gateName} = input;
  const usedGateNames = ushers.data?.map(usher => usher.responsibility) ?? [];
  const gateNames = [...new Set([gateName, ...usedGateNames])];
  usePassDisplay();

  /** A link gets a code of its own, so it has the full ten minutes and no scan of the screen uses it. */
  async function shareLink() {
    const {url} = await createCode.mutateAsync(input);
    await sharing.shareText(t('ushers.add.shareMessage', {title: event.title, gateName, url}));
  }

  return (
    <Screen
      header={<Header title={t('ushers.add.title')} caption={event.title} />}
      footer={
        <Button
          label={t('ushers.add.sendLink')}
          icon={Share2}
          variant="outline"
          requiresNetwork
          isLoading={createCode.isPending}
          onPress={() => shareLink().catch(showErrorToast)}
        />
      }>
      <ScrollContent>
        <GateFields eventId={event.id} gateNames={gateNames} input={input} onChange={setInput} />
        <GateCodeCard key={JSON.stringify(input)} event={event} input={input} />
        <QueryState query={ushers}>
          {members => <UsherList gateNames={gateNames} ushers={members} />}
        </QueryState>
        <Text variant="caption" color="textSecondary" align="center">
          {t('ushers.add.rights')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
