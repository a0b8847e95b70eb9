import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {DetailRow} from '../../../components/lists/DetailRow';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {TextField, type TextFieldProps} from '../../../components/inputs/TextField';
import type {IconComponent} from '../../../constants/icons';
import type {EventValues} from '../../../navigation/types';

type TextFieldName = 'venue' | 'description' | 'invitationMessage';

export function TextRow({icon, name}: {icon: IconComponent; name: TextFieldName}) {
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
        placeholder={t('events.form.add')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TextSheet
          {...fieldProps}
          title={t(`events.form.questions.${name}`)}
          placeholder={t(`events.form.placeholders.${name}`)}
          multiline={name !== 'venue'}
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
  onClose,
  ...fieldProps
}: TextFieldProps & {title: string; onClose: () => void}) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  return (
    <Sheet
      overlay={overlay}
      title={title}
      footer={<Button label={t('common.done')} onPress={overlay.close} />}>
      <TextField {...fieldProps} autoFocus />
    </Sheet>
  );
}
