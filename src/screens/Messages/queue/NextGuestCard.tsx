import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useEvent} from '../../../api/events';
import type {Schemas} from '../../../api/types';
import {TextButton} from '../../../components/buttons/TextButton';
import {Avatar} from '../../../components/graphics/Avatar';
import {Card} from '../../../components/layout/Card';
import {Text} from '../../../components/text/Text';
import {MessageBubble} from '../../../components/whatsApp/MessageBubble';
import {spacing} from '../../../constants/layout';
import {formatPhone, joinDetails} from '../../../utils/text';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';

interface NextGuestCardProps {
  eventId: string;
  entry: Schemas['QueueEntry'];
  onEdit: () => void;
}

export function NextGuestCard({eventId, entry, onEdit}: NextGuestCardProps) {
  const {t} = useTranslation();
  const event = useEvent(eventId).data;
  const isCompact = useIsCompactWidth();
  const {name, phone, groupName, text} = entry;
  return (
    <>
      <Card>
        <View style={styles.guest}>
          {!isCompact && <Avatar name={name} size={56} />}
          <View aria-live="polite" style={styles.fill}>
            <Text variant="caption" color="textSecondary">
              {t('messages.queue.next')}
            </Text>
            <Text role="heading" variant="headingSmall">
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(phone ? formatPhone(phone) : t('messages.queue.chooserHint'), groupName)}
            </Text>
          </View>
        </View>
        <View style={styles.label}>
          <Text weight="semibold" style={styles.fill}>
            {t('messages.compose.message')}
          </Text>
          <TextButton label={t('messages.queue.edit')} onPress={onEdit} />
        </View>
        <MessageBubble text={text} event={event} />
      </Card>
      <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
        {t('messages.queue.hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  guest: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  label: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  hint: {paddingHorizontal: spacing.xxxl, paddingTop: spacing.xs},
});
