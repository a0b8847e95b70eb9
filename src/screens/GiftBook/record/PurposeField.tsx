import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components/inputs/SelectField';
import {ChoiceSheet, type Choice} from '../../../components/overlays/ChoiceSheet';

interface PurposeFieldProps {
  purposes: Choice[];
  value: string;
  onChange: (value: string) => void;
}

export function PurposeField({purposes, value, onChange}: PurposeFieldProps) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A co-host can delete the chosen fund while the form is open.
  const title =
    purposes.find(purpose => purpose.value === value)?.title ?? t('giftBook.record.missingPurpose');

  return (
    <>
      <SelectField
        label={t('giftBook.record.purpose')}
        value={title}
        icon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t('giftBook.record.purpose')}
          choices={purposes}
          onChosen={choice => onChange(choice.value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
