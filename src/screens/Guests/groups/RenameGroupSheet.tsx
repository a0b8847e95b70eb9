import Merge from 'lucide-react-native/icons/merge';
import {useController, useForm} from 'react-hook-form';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGuestGroups, useRenameGroup} from '../../../api/guests';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Notice} from '../../../components/indicators/Notice';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {PillScroller} from '../../../components/inputs/PillScroller';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {Text} from '../../../components/text/Text';

interface RenameGroupSheetProps {
  eventId: string;
  groupName: string;
  onRenamed: () => void;
  onClose: () => void;
}

export function RenameGroupSheet({eventId, groupName, onRenamed, onClose}: RenameGroupSheetProps) {
  const {t} = useTranslation();
  const renameGroup = useRenameGroup(eventId);
  const groups = useGuestGroups(eventId).data?.groups ?? [];
  // The names are kept from the opening, or a saved rename would look like a merge while the sheet closes.
  const [otherNames] = useState(groups.map(group => group.name).filter(name => name !== groupName));
  const form = useForm({defaultValues: {newName: groupName}});
  const {field} = useController({control: form.control, name: 'newName'});
  const newName = field.value.trim();
  const isMerge = otherNames.includes(newName);

  async function submitName() {
    await renameGroup.mutateAsync({groupName, newName});
    showSuccessToast(t('guests.groups.renamed', {groupName, newName}));
    onRenamed();
  }

  return (
    <FormSheet
      title={groupName}
      form={form}
      submitLabel={t(isMerge ? 'guests.groups.merge' : 'guests.groups.rename')}
      onSubmit={submitName}
      onClose={onClose}>
      <FormTextField control={form.control} name="newName" label={t('guests.groups.name')} />
      {otherNames.length > 0 && (
        <View>
          <Text weight="semibold">{t('guests.groups.mergeInto')}</Text>
          <PillScroller>
            {otherNames.map(name => (
              <FilterPill
                key={name}
                label={name}
                isSelected={name === newName}
                onPress={() => field.onChange(name)}
              />
            ))}
          </PillScroller>
        </View>
      )}
      {isMerge && (
        <Notice
          tone="warning"
          icon={Merge}
          title={t('guests.groups.mergeTitle', {groupName, newName})}
          message={t('guests.groups.mergeMessage')}
        />
      )}
    </FormSheet>
  );
}
