import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../../api/eventActions';
import {useEvent} from '../../../api/events';
import {useInviteLinks} from '../../../api/inviteLinks';
import type {Schemas} from '../../../api/types';
import {EventHeader} from '../../../components/layout/EventHeader';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {getVisibleData, QueryState} from '../../../components/states/QueryState';
import {Skeleton} from '../../../components/states/Skeleton';
import type {ScreenProps} from '../../../navigation/types';
import {GroupLinks} from './GroupLinks';
import {LimitsCard} from './LimitsCard';
import {getLinkStatus, isTakingReplies} from './linkLabels';
import {LinkNotices} from './LinkNotices';
import {LinkOverlay} from './LinkOverlay';
import type {LinkOverlayName} from './linkProps';
import {MainLinkCard} from './MainLinkCard';
import {ShareTiles} from './ShareTiles';

type InviteLink = Schemas['InviteLink'];

const skeleton = (
  <>
    <Skeleton height={200} />
    <Skeleton height={72} />
    <Skeleton height={140} />
    <Skeleton height={20} width="45%" />
  </>
);

export function ShareInvitationScreen({route}: ScreenProps<'ShareInvitation'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const eventQuery = useEvent(eventId);
  const linksQuery = useInviteLinks(eventId);
  const [overlay, setOverlay] = useState<{name: LinkOverlayName; link: InviteLink}>();
  const mainLink = getVisibleData(linksQuery)?.items.find(link => link.isMain);
  const openOverlay = (name: LinkOverlayName, link: InviteLink) => setOverlay({name, link});

  function renderLinks(event: Schemas['Event'], links: InviteLink[]) {
    const sharedProps = {event, onOpenOverlay: openOverlay};
    return (
      <>
        <LinkNotices event={event} links={links} />
        {mainLink && (
          <>
            <MainLinkCard {...sharedProps} link={mainLink} />
            {isTakingReplies(getLinkStatus(mainLink, event)) && (
              <ShareTiles {...sharedProps} link={mainLink} />
            )}
            {isActionAllowed(event, 'edit') && <LimitsCard {...sharedProps} link={mainLink} />}
          </>
        )}
        <GroupLinks {...sharedProps} links={links.filter(link => !link.isMain)} />
        {overlay && (
          <LinkOverlay
            {...sharedProps}
            key={overlay.name}
            name={overlay.name}
            // The dialog that removes a link outlasts it.
            link={links.find(link => link.id === overlay.link.id) ?? overlay.link}
            onClose={() => setOverlay(undefined)}
          />
        )}
      </>
    );
  }

  const actions = mainLink && [
    {
      icon: Ellipsis,
      label: t('inviteLinks.options'),
      onPress: () => openOverlay('options', mainLink),
    },
  ];
  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('inviteLinks.title')} actions={actions} />}>
      <ScrollContent isRefreshable>
        <QueryState query={linksQuery} skeleton={skeleton}>
          {({items}) => (
            <QueryState query={eventQuery} skeleton={skeleton} hasBanner={false}>
              {event => renderLinks(event, items)}
            </QueryState>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
