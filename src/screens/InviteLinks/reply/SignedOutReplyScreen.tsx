import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {useApiQuery} from '../../../api/hooks';
import {hasPass} from '../../../api/passes';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {showErrorToast} from '../../../components/overlays/Toast';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {StaleDataBanner} from '../../../components/states/StaleDataBanner';
import {Text} from '../../../components/text/Text';
import {createEventTheme} from '../../../constants/themes';
import {useDevice, useLinkStore} from '../../../context/services';
import type {ScreenProps} from '../../../navigation/types';
import {InvitationChip} from '../../Invitations/InvitationState';
import {PassCard} from '../../Invitations/PassCard';

/** Shows the pass or the state of a reply to a guest without a session, for whom the phone stores nothing. */
export function SignedOutReplyScreen({navigation, route}: ScreenProps<'SignedOutReply'>) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const linkStore = useLinkStore();
  const query = useApiQuery('/invitations/{token}', {path: route.params});

  function renderContent({event, guest, state}: Schemas['Invitation']) {
    if (guest.passCode && hasPass({state})) {
      return (
        <>
          <PassCard
            event={event}
            guest={{...guest, passCode: guest.passCode}}
            chip={<InvitationChip state={state} />}
          />
          <Text color="textOnDarkSecondary" align="center">
            {t('inviteLinks.reply.signInHint')}
          </Text>
        </>
      );
    }
    const reason = state === 'going' ? 'invited' : state;
    return (
      <EmptyState
        illustration="event"
        title={t(`invitations.notices.${reason}.title`)}
        message={t(`invitations.notices.${reason}.message`)}
        isOnDark
      />
    );
  }

  function renderFooter({guest, state}: Schemas['Invitation']) {
    if (state === 'awaiting_ticket') {
      return (
        <Button
          label={t('discover.getTickets')}
          icon={Ticket}
          onPress={() => sharing.openUrl(`${guest.inviteUrl}/tickets`).catch(showErrorToast)}
        />
      );
    }
    function openSignIn() {
      linkStore.setState({pendingUrl: guest.inviteUrl});
      navigation.popTo('SignIn');
    }
    return <Button label={t('inviteLinks.reply.signIn')} variant="onDark" onPress={openSignIn} />;
  }

  return (
    <QueryScreen query={query}>
      {invitation => (
        <Screen
          darkBackground={createEventTheme(invitation.event.themeColor).background}
          header={
            <Header
              title={t(hasPass(invitation) ? 'invitations.pass.title' : 'inviteLinks.reply.title')}
              backIcon="close"
              isOnDark
            />
          }
          footer={renderFooter(invitation)}>
          <ScrollContent isRefreshable>
            {renderContent(invitation)}
            <StaleDataBanner query={query} />
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
