import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Text} from '../../../components/text/Text';
import {formatDateTime} from '../../../utils/dates';
import {SessionChoice} from '../../Invitations/SessionChoice';

type ReplyValues = {subEventReplies: Schemas['SubEventReplies']};

/** Edits the enclosing form's `subEventReplies`. */
export function SessionChoices({subEvents}: {subEvents: Schemas['SubEventSummary'][]}) {
  const {field} = useController<ReplyValues, 'subEventReplies'>({name: 'subEventReplies'});
  return subEvents.map(({id, title, startAt}) => (
    <View key={id} style={styles.field}>
      <Text weight="semibold">
        {title} <Text color="textSecondary">{formatDateTime(startAt)}</Text>
      </Text>
      <SessionChoice
        title={title}
        value={field.value[id] ?? 'accepted'}
        onChange={reply => field.onChange({...field.value, [id]: reply})}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  field: {gap: 6},
});
