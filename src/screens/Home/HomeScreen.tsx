import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMyEvents} from '../../api/events';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/layout/Card';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {QueryState} from '../../components/states/QueryState';
import {Skeleton} from '../../components/states/Skeleton';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {useCurrentUser} from '../../context/services';
import {getFirstName} from '../../utils/text';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {PendingPaymentBanner} from '../Checkout/PendingPaymentBanner';
import {ReceivedOfferCards} from '../Handover/ReceivedOfferCards';
import {InvitationsSection} from '../Invitations/InvitationsSection';
import {EventCard, eventCardHeight} from './EventCard';
import {EventRow} from './EventRow';
import {NoEventsState} from './NoEventsState';

const maxRowCount = 2;

function getPartOfDay() {
  const hour = new Date().getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

export function HomeScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactWidth();
  const user = useCurrentUser();
  const events = useMyEvents();
  const eventCount = events.data?.length;
  const seeAllAction = {
    label: t('common.seeAll'),
    accessibilityLabel: t('home.seeAllEvents'),
    onPress: () => navigation.navigate('MyEvents'),
  };

  return (
    <Screen>
      <ScrollContent isRefreshable>
        <View style={styles.greeting}>
          <View style={styles.names}>
            <Text color="textSecondary">
              {t(`home.greetings.${eventCount === 0 ? 'welcome' : getPartOfDay()}`)}
            </Text>
            <Text
              role="heading"
              variant={isCompact ? 'displaySmall' : 'displayLarge'}
              numberOfLines={1}>
              {getFirstName(user.displayName)}
            </Text>
          </View>
          <Button
            label={t('home.create')}
            icon={Plus}
            size="small"
            requiresNetwork
            onPress={() => navigation.navigate('CreateEvent')}
          />
        </View>
        <StaleDataBanner query={events} />
        <PendingPaymentBanner />
        <ReceivedOfferCards />
        <SectionHeader title={t('home.myEvents')} action={eventCount ? seeAllAction : undefined} />
        <QueryState
          query={events}
          hasBanner={false}
          skeleton={<Skeleton height={eventCardHeight} />}>
          {([firstEvent, ...otherEvents]) =>
            firstEvent ? (
              <View>
                <EventCard event={firstEvent} />
                {otherEvents.slice(0, maxRowCount).map(event => (
                  <EventRow key={event.id} event={event} />
                ))}
              </View>
            ) : (
              <Card>
                <NoEventsState />
              </Card>
            )
          }
        </QueryState>
        <InvitationsSection />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md},
  names: {flexGrow: 1, maxWidth: '100%'},
});
