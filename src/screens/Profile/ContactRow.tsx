import {useNavigation} from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSendCode} from '../../api/auth';
import {
  emptyContactValues,
  selectContact,
  type ContactValues,
} from '../../components/forms/FormContactField';
import {FormSheet} from '../../components/forms/FormSheet';
import {FormTextField} from '../../components/forms/FormTextField';
import {IconBadge} from '../../components/graphics/IconBadge';
import {inputPresets} from '../../components/inputs/inputPresets';
import {ListRow} from '../../components/lists/ListRow';

type Channel = ContactValues['channel'];

/** A verified contact, or the way to add one. */
export function ContactRow({channel, value}: {channel: Channel; value?: string}) {
  const {t} = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const badge = <IconBadge icon={channel === 'phone' ? Phone : Mail} />;

  if (value) {
    return (
      <ListRow
        title={value}
        leading={badge}
        caption={t('profile.verified')}
        captionColor="success"
      />
    );
  }
  return (
    <>
      <ListRow
        title={t(`profile.addContact.${channel}`)}
        leading={badge}
        hasChevron
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <AddContactSheet channel={channel} onClose={() => setIsAdding(false)} />}
    </>
  );
}

function AddContactSheet({channel, onClose}: {channel: Channel; onClose: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sendCode = useSendCode();
  const form = useForm({defaultValues: {...emptyContactValues, channel}});

  async function requestCode(values: ContactValues) {
    const contact = selectContact(values);
    await sendCode.mutateAsync(contact);
    navigation.navigate('ContactCode', {contact});
  }

  return (
    <FormSheet
      title={t(`profile.addContact.${channel}`)}
      form={form}
      submitLabel={t('auth.sendCode')}
      onSubmit={requestCode}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name={channel}
        label={t(`common.contact.${channel}Label`)}
        placeholder={t(`common.contact.${channel}Placeholder`)}
        hint={t(`auth.hints.${channel}`)}
        {...inputPresets[channel]}
      />
    </FormSheet>
  );
}
