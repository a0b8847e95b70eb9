import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {TextButton} from '../../components/buttons/TextButton';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {formatPhone} from '../../utils/text';

interface CodeDestinationProps {
  contact: Schemas['Contact'];
  onChange: () => void;
}

export function CodeDestination({contact, onChange}: CodeDestinationProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Text color="textSecondary" align="center">
        {t('auth.code.sentTo')}{' '}
        <Text weight="semibold">{contact.phone ? formatPhone(contact.phone) : contact.email}</Text>
      </Text>
      <TextButton label={t('auth.code.change')} onPress={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
