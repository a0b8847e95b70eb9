import {useNavigation} from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getPassState, usePasses} from '../../api/passes';
import {Cover} from '../../components/covers/Cover';
import {CoverChip} from '../../components/covers/CoverChip';
import {CoverTitle} from '../../components/covers/CoverTitle';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryState} from '../../components/states/QueryState';
import {Skeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/text/Text';
import {Touchable} from '../../components/buttons/Touchable';
import type {Pass} from '../../db/passes';
import {formatEventStart, narrowToAttended} from '../../utils/subEvents';
import {joinDetails} from '../../utils/text';
import {SavedOrdersSection} from '../Shopping/SavedOrdersSection';
import {InvitationChip} from './InvitationState';

const tileHeight = 200;

export function PassesScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = usePasses();
  const hasPasses = Boolean(query.data?.length);
  const discoverAction = {
    label: t('invitations.discover'),
    onPress: () => navigation.navigate('Tabs', {screen: 'Discover'}),
  };
  return (
    <Screen>
      <ScrollContent isRefreshable>
        <View>
          <Text role="heading" variant="displayLarge">
            {t('invitations.passes.title')}
          </Text>
          <Text color="textSecondary">{t('invitations.passes.caption')}</Text>
        </View>
        {!hasPasses && <SavedOrdersSection />}
        <QueryState query={query} skeleton={<Skeleton height={tileHeight} />}>
          {passes =>
            passes.length > 0 ? (
              passes.map(pass => <PassTile key={pass.id} pass={pass} />)
            ) : (
              <EmptyState
                illustration="guests"
                title={t('invitations.passes.emptyTitle')}
                message={t('invitations.passes.emptyMessage')}
                action={discoverAction}
              />
            )
          }
        </QueryState>
        {hasPasses && <SavedOrdersSection />}
      </ScrollContent>
    </Screen>
  );
}

function PassTile({pass}: {pass: Pass}) {
  const {event, guest, token} = pass;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const chips = (
    <>
      <CoverChip
        themeColor={event.themeColor}
        icon={QrCode}
        label={t('invitations.passes.admits', {count: guest.partySize})}
      />
      <InvitationChip state={getPassState(pass)} />
    </>
  );
  return (
    <Touchable onPress={() => navigation.navigate('Pass', {token})}>
      <Cover branding={event} minHeight={tileHeight} top={chips}>
        <Text weight="semibold" color="accent">
          {formatEventStart(narrowToAttended(event, guest.subEventReplies))}
        </Text>
        <CoverTitle title={event.title} />
        <Text color="textOnDarkSecondary" numberOfLines={2}>
          {joinDetails(guest.name, guest.ticketTierName)}
        </Text>
      </Cover>
    </Touchable>
  );
}
