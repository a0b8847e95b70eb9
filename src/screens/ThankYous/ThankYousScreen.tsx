import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSetThankYouStatus, useThankYouQueue} from '../../api/thankYous';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {EventHeader} from '../../components/layout/EventHeader';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {QueryScreen} from '../../components/states/QueryScreen';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import {PreviousEntryRow} from '../../components/whatsApp/PreviousEntryRow';
import {UnconfirmedNotice} from '../../components/whatsApp/UnconfirmedNotice';
import {spacing} from '../../constants/layout';
import type {ScreenProps} from '../../navigation/types';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {EditMessageSheet} from './EditMessageSheet';
import {GiverCard} from './GiverCard';
import {NoPendingGiverState} from './NoPendingGiverState';
import {ThankYouProgress} from './ThankYouProgress';
import {UpcomingGivers} from './UpcomingGivers';
import {useThankYouActions} from './useThankYouActions';

type ThankYou = Schemas['ThankYou'];
type Queue = Schemas['ThankYouQueue'];

export function ThankYousScreen({navigation, route}: ScreenProps<'ThankYous'>) {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const isCompact = useIsCompactWidth();
  const query = useThankYouQueue(eventId);
  const {changeStatus, activeChange, unconfirmedEntry} = useThankYouActions<ThankYou>(eventId);
  const markThanked = useSetThankYouStatus(eventId);
  const [isEditing, setIsEditing] = useState(false);
  const isBusy = activeChange !== undefined || markThanked.isPending;

  function getButtonState(isLoading: boolean) {
    return {requiresNetwork: true, isLoading, isDisabled: isBusy && !isLoading};
  }

  function renderButtons(thankYou: ThankYou) {
    return (
      <View style={styles.buttons}>
        <Button
          {...getButtonState(activeChange?.status === 'skipped')}
          label={t('messages.queue.skip')}
          variant="outline"
          onPress={() => changeStatus(thankYou, 'skipped')}
        />
        <Button
          {...getButtonState(activeChange?.status === 'sent')}
          label={t('thankYous.open')}
          accessibilityLabel={t('thankYous.openFor', {name: thankYou.name})}
          icon={isCompact ? undefined : MessageCircle}
          onPress={() => changeStatus(thankYou, 'sent')}
          style={styles.open}
        />
      </View>
    );
  }

  function renderFooter({previous}: Queue, current?: ThankYou) {
    return (
      <>
        {unconfirmedEntry && !isBusy && (
          <UnconfirmedNotice
            name={unconfirmedEntry.name}
            onRetry={() => changeStatus(unconfirmedEntry, 'sent')}
          />
        )}
        {previous && !unconfirmedEntry && (
          <PreviousEntryRow
            entry={previous}
            sentText={t('thankYous.thanked', {name: previous.name})}
            isDisabled={isBusy}
            onUndo={() => changeStatus(previous, 'pending')}
          />
        )}
        {current ? (
          renderButtons(current)
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )}
      </>
    );
  }

  function renderCard(thankYou: ThankYou) {
    return (
      <GiverCard thankYou={thankYou}>
        <Button
          label={t('thankYous.edit')}
          variant="tonal"
          size="small"
          onPress={() => setIsEditing(true)}
        />
        {!unconfirmedEntry && (
          <Button
            {...getButtonState(markThanked.isPending)}
            label={t('thankYous.markThanked')}
            variant="outline"
            size="small"
            onPress={() => markThanked.mutate({giftId: thankYou.id, status: 'sent'})}
          />
        )}
      </GiverCard>
    );
  }

  function renderQueue(queue: Queue) {
    const current = unconfirmedEntry ?? queue.upcoming[0];
    const listAction = {
      icon: ListChecks,
      label: t('thankYous.list.title'),
      onPress: () => navigation.navigate('Givers', {eventId}),
    };
    return (
      <Screen
        header={
          <EventHeader eventId={eventId} title={t('thankYous.title')} actions={[listAction]} />
        }
        footer={renderFooter(queue, current)}>
        <ScrollContent style={styles.content}>
          <StaleDataBanner query={query} />
          <ThankYouProgress queue={queue} />
          {current ? (
            renderCard(current)
          ) : (
            <NoPendingGiverState
              queue={queue}
              onShowSkipped={() => navigation.navigate('Givers', {eventId, status: 'skipped'})}
            />
          )}
          <UpcomingGivers thankYous={queue.upcoming.filter(({id}) => id !== current?.id)} />
        </ScrollContent>
        {isEditing && (
          <EditMessageSheet
            eventId={eventId}
            message={queue.message}
            onClose={() => setIsEditing(false)}
          />
        )}
      </Screen>
    );
  }

  return <QueryScreen query={query}>{renderQueue}</QueryScreen>;
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  buttons: {flexDirection: 'row', gap: spacing.md},
  open: {flex: 1},
});
