import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGuestGroups} from '../../api/guests';
import {FilterPill} from '../../components/inputs/FilterPill';
import {PillScroller} from '../../components/inputs/PillScroller';
import {Text} from '../../components/text/Text';

/** Edits the `groupName` of the surrounding form. It is hidden until the event has a group. */
export function ReservedGroupField({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const {field} = useController<{groupName: string}>({name: 'groupName'});
  const groups = useGuestGroups(eventId).data?.groups ?? [];
  // The reserved group may have no guests left.
  const groupNames = [...new Set(['', ...groups.map(group => group.name), field.value])];
  if (groupNames.length === 1) {
    return null;
  }
  return (
    <View>
      <Text weight="semibold">{t('tables.edit.group')}</Text>
      <PillScroller>
        {groupNames.map(groupName => (
          <FilterPill
            key={groupName}
            label={groupName || t('tables.edit.anyGroup')}
            isSelected={groupName === field.value}
            onPress={() => field.onChange(groupName)}
          />
        ))}
      </PillScroller>
      <Text variant="caption" color="textSecondary">
        {t('tables.edit.groupHint')}
      </Text>
    </View>
  );
}
