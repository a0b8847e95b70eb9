import BookUser from 'lucide-react-native/icons/book-user';
import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '../../components/buttons/TextButton';
import {
  emptyContactValues,
  FormContactField,
  type ContactValues,
} from '../../components/forms/FormContactField';
import {FormTextField} from '../../components/forms/FormTextField';
import {addDefaultCallingCode} from '../../components/inputs/PhoneField';
import {useContactPicker} from '../../components/inputs/useContactPicker';
import {ChoiceSheet} from '../../components/overlays/ChoiceSheet';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import type {PickedContact} from '../../device/types';

export type RecipientValues = ContactValues & {name: string};

function listAddresses({phones, emails}: PickedContact): string[] {
  return [...new Set([...phones, ...emails])];
}

function convertToValues({name, emails}: PickedContact, address: string): RecipientValues {
  return emails.includes(address)
    ? {...emptyContactValues, name, channel: 'email', email: address}
    : {...emptyContactValues, name, phone: addDefaultCallingCode(address)};
}

/** The new host's name and contact, typed or picked from the phone's contacts. */
export function RecipientFields({form}: {form: UseFormReturn<RecipientValues>}) {
  const {t} = useTranslation();
  const [ambiguousContact, setAmbiguousContact] = useState<PickedContact>();
  const [fillCount, setFillCount] = useState(0);
  const {pickContact, deniedNotice} = useContactPicker(
    t('handover.form.contactsDenied'),
    contact => {
      const addresses = listAddresses(contact);
      if (addresses.length > 1) {
        setAmbiguousContact(contact);
      } else {
        fillFields(contact, addresses[0] ?? '');
      }
    },
  );

  function fillFields(contact: PickedContact, address: string) {
    form.reset(convertToValues(contact, address), {keepDefaultValues: true});
    setFillCount(count => count + 1);
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('handover.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        isOptional
      />
      <View style={styles.labelRow}>
        <Text weight="semibold" style={styles.label}>
          {t('handover.form.contact')}
        </Text>
        {!deniedNotice && (
          <TextButton
            label={t('common.contact.fromContacts')}
            icon={BookUser}
            onPress={pickContact}
          />
        )}
      </View>
      {deniedNotice}
      {/* Remounting shows the picked number, because PhoneField is uncontrolled. */}
      <FormContactField key={fillCount} control={form.control} />
      {ambiguousContact && (
        <ChoiceSheet
          title={t('handover.form.chooseAddress')}
          choices={listAddresses(ambiguousContact).map(address => ({
            value: address,
            title: address,
          }))}
          onChosen={({value}) => fillFields(ambiguousContact, value)}
          onClose={() => setAmbiguousContact(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  label: {flex: 1},
});
