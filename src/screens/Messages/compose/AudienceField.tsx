import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {PillScroller} from '../../../components/inputs/PillScroller';
import {Text} from '../../../components/text/Text';
import {SegmentPills} from '../../Guests/groups/SegmentPills';
import type {MessageValues} from './messageValues';

const audiences = ['all', 'accepted', 'invited', 'checked_in', 'no_show'] as const;

interface AudienceFieldProps {
  eventId: string;
  countByAudience?: Record<string, number>;
}

export function AudienceField({eventId, countByAudience}: AudienceFieldProps) {
  const {t} = useTranslation();
  const audience = useController<MessageValues, 'audience'>({name: 'audience'}).field;
  const segment = useController<MessageValues, 'segment'>({name: 'segment'}).field;
  return (
    <View>
      <Text weight="semibold">{t('messages.compose.audience')}</Text>
      <PillScroller>
        {audiences.map(value => (
          <FilterPill
            key={value}
            label={t(`messages.audiences.${value}`)}
            count={countByAudience?.[value]}
            isSelected={value === audience.value}
            onPress={() => audience.onChange(value)}
          />
        ))}
      </PillScroller>
      <SegmentPills eventId={eventId} segment={segment.value} onChange={segment.onChange} />
    </View>
  );
}
