import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findRestriction} from '../../api/eventActions';
import {useEvent} from '../../api/events';
import {noSubEventId, useSubEvents, type SubEvent} from '../../api/subEvents';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {TextButton} from '../../components/buttons/TextButton';
import {Icon} from '../../components/graphics/Icon';
import {Notice} from '../../components/indicators/Notice';
import {RestrictionNotice} from '../../components/indicators/RestrictionNotice';
import {EventHeader} from '../../components/layout/EventHeader';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {QueryState} from '../../components/states/QueryState';
import {Skeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import type {ScreenProps} from '../../navigation/types';
import {CheckpointList} from '../Checkpoints/CheckpointList';
import {CheckpointOverlays, type CheckpointOverlay} from '../Checkpoints/CheckpointOverlays';
import {toPluralValues} from '../Guests/guestLabels';
import {SessionCard} from './SessionCard';
import {SessionOverlays, type SessionOverlay} from './SessionOverlays';

const maxSubEventCount = 20;

const skeleton = (
  <>
    <Skeleton height={136} />
    <Skeleton height={136} />
  </>
);

export function SessionsScreen({route, navigation}: ScreenProps<'Sessions'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const event = useEvent(eventId).data;
  const query = useSubEvents(eventId);
  const [overlay, setOverlay] = useState<SessionOverlay>();
  const [checkpointOverlay, setCheckpointOverlay] = useState<CheckpointOverlay>();
  const restriction = event && findRestriction(event, 'edit');
  const subEvents = query.data?.items ?? [];
  const hasSeveral = subEvents.length > 1;
  const isEditable = event !== undefined && subEvents.length > 0 && !restriction;

  function editSubEvent(subEvent: SubEvent) {
    if (hasSeveral) {
      setOverlay({name: 'form', subEvent});
    } else {
      navigation.navigate('EditEvent', {eventId});
    }
  }

  function showGuests(subEventId?: string) {
    navigation.navigate('Guests', {eventId, subEventId});
  }

  function renderSubEvents({items, uninvitedCount}: Schemas['SubEventPage']) {
    return (
      <>
        {hasSeveral && (
          <View style={styles.note}>
            <Icon icon={QrCode} color="textBrand" size={16} />
            <Text color="textSecondary" style={styles.noteText}>
              {t('sessions.onePass')}
            </Text>
          </View>
        )}
        {uninvitedCount > 0 && (
          <Notice
            tone="warning"
            icon={TriangleAlert}
            title={t('sessions.uninvited.title', toPluralValues(uninvitedCount))}
            message={t('sessions.uninvited.message')}
            trailing={
              <TextButton
                label={t('sessions.uninvited.action')}
                color="warning"
                onPress={() => showGuests(noSubEventId)}
              />
            }
          />
        )}
        {items.map((subEvent, index) => (
          <SessionCard
            key={subEvent.id}
            subEvent={subEvent}
            index={index}
            themeColor={event?.themeColor}
            onEdit={isEditable ? () => editSubEvent(subEvent) : undefined}
            onShowGuests={() =>
              showGuests(hasSeveral && subEvent.invitedCount > 0 ? subEvent.id : undefined)
            }
          />
        ))}
        {!hasSeveral && isEditable && (
          <Notice
            tone="brand"
            icon={CalendarDays}
            title={t('sessions.intro.title')}
            message={t('sessions.intro.message')}
          />
        )}
        {items.length >= maxSubEventCount && (
          <Text color="textSecondary" align="center">
            {t('sessions.limit', {maxSubEventCount})}
          </Text>
        )}
        <CheckpointList
          eventId={eventId}
          onEdit={
            isEditable ? checkpoint => setCheckpointOverlay({name: 'form', checkpoint}) : undefined
          }
        />
      </>
    );
  }

  const footer = (
    <ButtonRow>
      <Button
        label={t('checkpoints.add')}
        variant="outline"
        requiresNetwork
        onPress={() => setCheckpointOverlay({name: 'form'})}
      />
      <Button
        label={t('sessions.add')}
        icon={Plus}
        requiresNetwork
        isDisabled={subEvents.length >= maxSubEventCount}
        onPress={() => setOverlay({name: 'form'})}
      />
    </ButtonRow>
  );
  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('sessions.title')} />}
      footer={isEditable && footer}>
      <ScrollContent isRefreshable>
        <RestrictionNotice restriction={restriction} />
        <QueryState query={query} skeleton={skeleton}>
          {renderSubEvents}
        </QueryState>
      </ScrollContent>
      {event && overlay && (
        <SessionOverlays event={event} overlay={overlay} onChange={setOverlay} />
      )}
      {event && checkpointOverlay && (
        <CheckpointOverlays
          event={event}
          overlay={checkpointOverlay}
          onChange={setCheckpointOverlay}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
  noteText: {flexShrink: 1},
});
