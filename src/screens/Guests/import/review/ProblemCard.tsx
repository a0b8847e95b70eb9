import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Touchable} from '../../../../components/buttons/Touchable';
import {Icon} from '../../../../components/graphics/Icon';
import {Text} from '../../../../components/text/Text';
import {colors} from '../../../../constants/colors';
import {minTouchSize, radii, spacing} from '../../../../constants/layout';
import {NameLine, ReviewCard} from './ReviewCard';
import {describeLocation} from './reviewLabels';
import type {ImportRow} from './rowActions';

export function ProblemCard({row, onEdit}: {row: ImportRow; onEdit: () => void}) {
  const {t} = useTranslation();
  const name = row.name || row.phone || row.email || t('guests.import.noName');
  const {invalidField = 'name'} = row;
  const value = invalidField === 'maxPartySize' ? '' : row[invalidField];
  const placeholder = t(`guests.form.${invalidField === 'maxPartySize' ? 'partySize' : 'name'}`);
  return (
    <ReviewCard>
      <NameLine name={name} origin={describeLocation(row)} />
      <Touchable
        aria-label={t('guests.import.review.correct', {name})}
        onPress={onEdit}
        style={styles.field}>
        <Text
          variant="bodyLarge"
          color={value ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon icon={Pencil} color="textSecondary" size={18} />
      </Touchable>
      <Text variant="caption" color="error">
        {row.message}
      </Text>
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.error,
    borderRadius: radii.badge,
  },
  value: {flex: 1},
});
