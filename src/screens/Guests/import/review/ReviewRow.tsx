import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../../components/buttons/Touchable';
import {Icon} from '../../../../components/graphics/Icon';
import {SelectionMark} from '../../../../components/inputs/SelectionMark';
import {Text} from '../../../../components/text/Text';
import {colors} from '../../../../constants/colors';
import {minTouchSize, spacing} from '../../../../constants/layout';
import {joinDetails} from '../../../../utils/text';
import {ChangeLines, SubEventChangeLine} from './ChangeLines';
import {describeRow} from './reviewLabels';
import type {ImportRow, RowAction} from './rowActions';
import {getSectionName, getTickAction} from './sections';

interface ReviewRowProps {
  row: ImportRow;
  action?: RowAction;
  onChoose: (action: RowAction) => void;
  onEdit: () => void;
}

export function ReviewRow({row, action, onChoose, onEdit}: ReviewRowProps) {
  const {t} = useTranslation();
  const tickAction = getTickAction(getSectionName(row));
  const isTicked = action === tickAction;
  const isUpdate = row.status === 'updated';
  const name = (isUpdate && row.match?.name) || row.name;

  const texts = (
    <View style={styles.texts}>
      <Text weight="semibold" color={isTicked ? 'textPrimary' : 'textSecondary'} numberOfLines={1}>
        {name}
      </Text>
      {isUpdate && isTicked ? (
        <>
          <ChangeLines changes={row.match?.changes} />
          <SubEventChangeLine row={row} />
        </>
      ) : (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails(!isTicked && t('guests.import.review.leftOut'), describeRow(row))}
        </Text>
      )}
      {row.message !== '' && (
        <Text variant="caption" color="warning">
          {row.message}
        </Text>
      )}
    </View>
  );
  return (
    <View style={styles.row}>
      {tickAction ? (
        <Touchable
          role="checkbox"
          aria-checked={isTicked}
          onPress={() => onChoose(isTicked ? 'skip' : tickAction)}
          style={styles.content}>
          <SelectionMark isSelected={isTicked} />
          {texts}
        </Touchable>
      ) : (
        <View style={styles.content}>{texts}</View>
      )}
      <Touchable
        aria-label={t('guests.import.review.correct', {name})}
        onPress={onEdit}
        style={styles.edit}>
        <Icon icon={Pencil} color="textSecondary" size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border},
  content: {flex: 1, minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, paddingVertical: spacing.sm},
  edit: {width: minTouchSize, alignItems: 'flex-end', justifyContent: 'center'},
});
