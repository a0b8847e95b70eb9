import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {DetailRow} from '../../../components/lists/DetailRow';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {TextField, type TextFieldProps} from '../../../components/inputs/TextField';
import type {IconComponent} from '../../../constants/icons';
import type {EventValues} from '../../../navigation/types';

type TextFieldName = 'venue' | 'description' | 'invitationMessage' | 'hostedBy' | 'livestreamUrl';

const inputPropsByName: Record<TextFieldName, Partial<TextFieldProps>> = {
  venue: {},
  description: {multiline: true},
  invitationMessage: {multiline: true},
  hostedBy: inputPresets.name,
  livestreamUrl: {keyboardType: 'url', autoCapitalize: 'none', autoCorrect: false},
};

interface TextRowProps {
  icon: IconComponent;
  name: TextFieldName;
  /** What guests see while the field is empty. */
  defaultText?: string;
  hint?: string;
}

export function TextRow({icon, name, defaultText, hint}: TextRowProps) {
  const {t} = useTranslation();
  const {field, fieldState} = useController<EventValues, TextFieldName>({name});
  const [isOpen, setIsOpen] = useState(false);
  const fieldProps = {
    label: t(`events.form.${name}`),
    value: field.value,
    error: fieldState.error?.message,
  };
  return (
    <>
      <DetailRow
        {...fieldProps}
        icon={icon}
        value={field.value || defaultText}
        placeholder={t('events.form.add')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TextSheet
          {...fieldProps}
          {...inputPropsByName[name]}
          title={t(`events.form.questions.${name}`)}
          caption={hint}
          placeholder={defaultText || t(`events.form.placeholders.${name}`)}
          onChangeText={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Edits the form's value directly, so closing the sheet loses nothing. */
function TextSheet({
  title,
  caption,
  onClose,
  ...fieldProps
}: TextFieldProps & {title: string; caption?: string; onClose: () => void}) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  return (
    <Sheet
      overlay={overlay}
      title={title}
      caption={caption}
      footer={<Button label={t('common.done')} onPress={overlay.close} />}>
      <TextField {...fieldProps} autoFocus />
    </Sheet>
  );
}
