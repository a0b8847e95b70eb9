import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSubEventSummaries} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {formatDate} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';

const replyChoices = ['accepted', 'declined', 'invited'] as const;

interface SessionReplyFieldsProps {
  eventId: string;
  replies: Schemas['SubEventReplies'];
  onChange: (replies: Schemas['SubEventReplies']) => void;
}

/** The host's choice of a reply for each sub-event in `replies`. */
export function SessionReplyFields({eventId, replies, onChange}: SessionReplyFieldsProps) {
  const {t} = useTranslation();
  const options = replyChoices.map(value => ({value, label: t(`sessions.guest.replies.${value}`)}));
  return useSubEventSummaries(eventId).map(({id, title, startAt}) => {
    const reply = replies[id];
    return (
      reply && (
        <View key={id} role="group" aria-label={title} style={styles.field}>
          <Text weight="semibold">{joinDetails(title, formatDate(startAt))}</Text>
          <SegmentedControl<Schemas['Rsvp']>
            options={options}
            value={reply}
            onChange={chosen => onChange({...replies, [id]: chosen})}
          />
        </View>
      )
    );
  });
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
