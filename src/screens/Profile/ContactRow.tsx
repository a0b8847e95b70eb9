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
import {Text} from '../../components/text/Text';

type Channel = ContactValues['channel'];

/** A verified contact and the way to change it, or the way to add one. */
export function ContactRow({channel, value}: {channel: Channel; value?: string}) {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        title={value ?? t(`profile.addContact.${channel}`)}
        leading={<IconBadge icon={channel === 'phone' ? Phone : Mail} />}
        caption={value && t('profile.verified')}
        captionColor="success"
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ContactSheet
          channel={channel}
          isReplacing={value !== undefined}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

interface ContactSheetProps {
  channel: Channel;
  isReplacing: boolean;
  onClose: () => void;
}

function ContactSheet({channel, isReplacing, onClose}: ContactSheetProps) {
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
      title={t(`profile.${isReplacing ? 'changeContact' : 'addContact'}.${channel}`)}
      form={form}
      submitLabel={t('auth.sendCode')}
      onSubmit={requestCode}
      onClose={onClose}>
      {isReplacing && <Text color="textSecondary">{t('profile.changeContact.effect')}</Text>}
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
