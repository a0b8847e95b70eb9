import List from 'lucide-react-native/icons/list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSubEventSummaries} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {useWhatsAppQueue} from '../../../api/whatsAppQueues';
import {Button} from '../../../components/buttons/Button';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {StaleDataBanner} from '../../../components/states/StaleDataBanner';
import {PreviousEntryRow} from '../../../components/whatsApp/PreviousEntryRow';
import {QueueProgressCard} from '../../../components/whatsApp/QueueProgressCard';
import {UnconfirmedNotice} from '../../../components/whatsApp/UnconfirmedNotice';
import {spacing} from '../../../constants/layout';
import type {ScreenProps} from '../../../navigation/types';
import {describeAudience} from '../messageLabels';
import {EditQueueSheet} from './EditQueueSheet';
import {FinishedState} from './FinishedState';
import {NextGuestCard} from './NextGuestCard';
import {useEntryActions} from './useEntryActions';

export function WhatsAppQueueScreen({navigation, route}: ScreenProps<'WhatsAppQueue'>) {
  const {t} = useTranslation();
  const {eventId, queueId} = route.params;
  const subEvents = useSubEventSummaries(eventId);
  const query = useWhatsAppQueue(eventId, queueId);
  const {changeStatus, activeChange, unconfirmedEntry} = useEntryActions(eventId, queueId);
  const [isEditing, setIsEditing] = useState(false);

  function getButtonProps(entry: Schemas['QueueEntry'], status: Schemas['QueueEntryStatus']) {
    return {
      requiresNetwork: true,
      isLoading: activeChange?.status === status,
      isDisabled: activeChange !== undefined && activeChange.status !== status,
      onPress: () => changeStatus(entry, status),
    };
  }

  function renderButtons(entry: Schemas['QueueEntry']) {
    return (
      <>
        {unconfirmedEntry && !activeChange && (
          <UnconfirmedNotice name={entry.name} onRetry={() => changeStatus(entry, 'sent')} />
        )}
        <View style={styles.buttons}>
          <Button
            {...getButtonProps(entry, 'skipped')}
            label={t('messages.queue.skip')}
            icon={SkipForward}
            variant="outline"
          />
          <Button
            {...getButtonProps(entry, 'sent')}
            label={t('messages.queue.send')}
            accessibilityLabel={t('messages.queue.sendTo', {name: entry.name})}
            icon={MessageCircle}
            style={styles.send}
          />
        </View>
      </>
    );
  }

  function renderQueue(queue: Schemas['WhatsAppQueue']) {
    const {summary, previous, restriction} = queue;
    const entry = restriction ? undefined : unconfirmedEntry ?? queue.next;
    const listAction = {
      icon: List,
      label: t('messages.queue.list'),
      onPress: () => navigation.navigate('QueueEntries', {eventId, queueId}),
    };
    return (
      <Screen
        header={
          <Header
            title={t('messages.queue.title')}
            caption={describeAudience(summary, subEvents)}
            backIcon="close"
            actions={[listAction]}
          />
        }
        footer={
          entry ? (
            renderButtons(entry)
          ) : (
            <Button label={t('common.done')} onPress={navigation.goBack} />
          )
        }>
        <ScrollContent style={styles.content}>
          <StaleDataBanner query={query} />
          <RestrictionNotice restriction={restriction} />
          <QueueProgressCard counts={summary} />
          {previous && !restriction && !unconfirmedEntry && (
            <PreviousEntryRow
              entry={previous}
              sentText={t('messages.queue.previous.sent', {name: previous.name})}
              isDisabled={activeChange !== undefined}
              onUndo={() => changeStatus(previous, 'pending')}
            />
          )}
          {entry && (
            <NextGuestCard eventId={eventId} entry={entry} onEdit={() => setIsEditing(true)} />
          )}
          {!entry && !restriction && <FinishedState eventId={eventId} queue={summary} />}
        </ScrollContent>
        {isEditing && (
          <EditQueueSheet eventId={eventId} queue={queue} onClose={() => setIsEditing(false)} />
        )}
      </Screen>
    );
  }

  return <QueryScreen query={query}>{renderQueue}</QueryScreen>;
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
  buttons: {flexDirection: 'row', gap: spacing.md},
  send: {flex: 1},
});
