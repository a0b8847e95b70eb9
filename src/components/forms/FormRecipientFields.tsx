import BookUser from 'lucide-react-native/icons/book-user';
import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '../buttons/TextButton';
import {emptyContactValues, FormContactField, type ContactValues} from './FormContactField';
import {FormTextField} from './FormTextField';
import {addDefaultCallingCode} from '../inputs/PhoneField';
import {useContactPicker} from '../inputs/useContactPicker';
import {ChoiceSheet} from '../overlays/ChoiceSheet';
import {Text} from '../text/Text';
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

interface FormRecipientFieldsProps {
  form: UseFormReturn<RecipientValues>;
  nameLabel: string;
  isNameOptional?: boolean;
}

/** A person's name and contact, typed or picked from the phone's contacts. */
export function FormRecipientFields({form, nameLabel, isNameOptional}: FormRecipientFieldsProps) {
  const {t} = useTranslation();
  const [ambiguousContact, setAmbiguousContact] = useState<PickedContact>();
  const [fillCount, setFillCount] = useState(0);
  const {pickContact, deniedNotice} = useContactPicker(
    t('common.recipient.contactsDenied'),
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
        label={nameLabel}
        autoCapitalize="words"
        autoCorrect={false}
        isOptional={isNameOptional}
      />
      <View style={styles.labelRow}>
        <Text weight="semibold" style={styles.label}>
          {t('common.recipient.contact')}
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
          title={t('common.recipient.chooseAddress')}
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
