import {addHours} from 'date-fns/addHours';
import {startOfHour} from 'date-fns/startOfHour';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FieldError} from '../../../components/inputs/FieldError';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {DateTimeSheet} from '../../../components/overlays/DateTimeSheet';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {formatDateTime} from '../../../utils/dates';
import type {MessageValues} from './messageValues';

function suggestSendTime(): string {
  return startOfHour(addHours(Date.now(), 2)).toISOString();
}

export function SendTimeField() {
  const {t} = useTranslation();
  const {field, fieldState} = useController<MessageValues, 'sendAt'>({name: 'sendAt'});
  const [isChoosing, setIsChoosing] = useState(false);
  const isScheduled = field.value !== '';
  return (
    <View>
      <Text weight="semibold">{t('messages.compose.when')}</Text>
      <View role="radiogroup" style={styles.pills}>
        <FilterPill
          label={t('messages.compose.now')}
          isSelected={!isScheduled}
          onPress={() => field.onChange('')}
          style={styles.now}
        />
        <FilterPill
          label={isScheduled ? formatDateTime(field.value) : t('messages.compose.later')}
          trailingIcon={ChevronDown}
          isSelected={isScheduled}
          onPress={() => setIsChoosing(true)}
          style={styles.later}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
      {isChoosing && (
        <DateTimeSheet
          title={t('messages.compose.sendTime')}
          value={field.value || suggestSendTime()}
          onChange={field.onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  now: {flexGrow: 1},
  later: {flexGrow: 2},
});
