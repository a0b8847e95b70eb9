import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/graphics/Icon';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';

/** Says, on a dark screen, that its QR code opens offline. */
export function SavedNote() {
  const {t} = useTranslation();
  return (
    <View style={styles.note}>
      <Icon icon={CircleCheck} color="successStrong" />
      <Text weight="medium" color="textOnDark" style={styles.text}>
        {t('invitations.pass.saved')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: {flexShrink: 1},
});
