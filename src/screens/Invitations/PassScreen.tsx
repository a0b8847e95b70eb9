import {useNavigation} from '@react-navigation/native';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {usePass} from '../../api/invitations';
import {getPassState, hasPass} from '../../api/passes';
import {useKeepPasses} from '../../api/savedPasses';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/layout/Card';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryScreen} from '../../components/states/QueryScreen';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import {createEventTheme} from '../../constants/themes';
import type {Pass} from '../../db/passes';
import type {ScreenProps} from '../../navigation/types';
import {InvitationChip} from './InvitationState';
import {PassCard} from './PassCard';
import {SavedNote} from './SavedNote';
import {ShopLinkRow} from './ShopLinkRow';

export function PassScreen({navigation, route}: ScreenProps<'Pass'>) {
  const {t} = useTranslation();
  const {token} = route.params;
  const query = usePass(token);
  const invitationAction = {
    icon: MailOpen,
    label: t('invitations.viewInvitation'),
    onPress: () => navigation.popTo('Invitation', {token}),
  };

  function renderContent(pass: Pass) {
    const {event, guest, state} = pass;
    if (guest.passCode && hasPass({state})) {
      return (
        <>
          <PassCard
            event={event}
            guest={{...guest, passCode: guest.passCode}}
            chip={<InvitationChip state={getPassState(pass)} />}
          />
          <PassSavedNote pass={pass} />
          <TransferButton pass={pass} />
        </>
      );
    }
    const reason = state === 'going' ? 'invited' : state;
    return (
      <EmptyState
        illustration="event"
        title={t(`invitations.notices.${reason}.title`)}
        message={t(`invitations.notices.${reason}.message`)}
        action={invitationAction}
        isOnDark
      />
    );
  }

  return (
    <QueryScreen query={query}>
      {invitation => (
        <Screen
          darkBackground={createEventTheme(invitation.event.themeColor).background}
          header={
            <Header title={t('invitations.pass.title')} actions={[invitationAction]} isOnDark />
          }>
          <ScrollContent isRefreshable>
            {renderContent(invitation)}
            <StaleDataBanner query={query} />
            {invitation.links?.hasShop && (
              <Card variant="onDark" hasRows>
                <ShopLinkRow eventId={invitation.event.id} inviteToken={token} />
              </Card>
            )}
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}

function PassSavedNote({pass}: {pass: Pass}) {
  const isSaved = useKeepPasses([pass]);
  return isSaved && <SavedNote />;
}

function TransferButton({pass: {token, state, guest, checkedInSubEventIds = []}}: {pass: Pass}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name: holderName, ticketTierName: tierName} = guest;
  if (!tierName || state === 'checked_in' || checkedInSubEventIds.length > 0) {
    return null;
  }
  return (
    <Button
      label={t('tickets.transfer.action')}
      icon={Ticket}
      variant="onDark"
      onPress={() => navigation.navigate('TransferTicket', {source: {token}, holderName, tierName})}
    />
  );
}
