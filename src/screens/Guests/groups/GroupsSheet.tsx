import {useTranslation} from 'react-i18next';
import {useGuestGroups} from '../../../api/guests';
import {ChoiceSheet} from '../../../components/overlays/ChoiceSheet';
import {convertGroupToChoice} from './segmentChoices';

interface GroupsSheetProps {
  eventId: string;
  onChosen: (groupName: string) => void;
  onClose: () => void;
}

export function GroupsSheet({eventId, onChosen, onClose}: GroupsSheetProps) {
  const {t} = useTranslation();
  const groups = useGuestGroups(eventId).data?.groups ?? [];
  return (
    <ChoiceSheet
      title={t('guests.segment.choose.groupName')}
      choices={groups.map(convertGroupToChoice)}
      onChosen={choice => onChosen(choice.value)}
      onClose={onClose}
    />
  );
}
