import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FilterPill} from '../../../../components/inputs/FilterPill';
import {Text} from '../../../../components/text/Text';
import {spacing} from '../../../../constants/layout';
import {formatPhone} from '../../../../utils/text';
import {ChangeLines, SubEventChangeLine} from './ChangeLines';
import {NameLine, ReviewCard} from './ReviewCard';
import type {ImportRow, RowAction} from './rowActions';

interface DuplicateCardProps {
  row: ImportRow;
  action?: RowAction;
  onChoose: (action: RowAction) => void;
}

export function DuplicateCard({row, action, onChoose}: DuplicateCardProps) {
  const {t} = useTranslation();
  const isOnList = row.match?.guestId !== undefined;
  const sameAction = isOnList ? 'update' : 'skip';
  // Before the decision, only a differing contact helps to make it.
  const changes = row.match?.changes.filter(
    ({field}) => action === 'update' || (!action && (field === 'phone' || field === 'email')),
  );
  return (
    <ReviewCard>
      <View>
        <NameLine name={row.name} origin={t('guests.import.review.inFile')} />
        <NameLine
          name={row.match?.name ?? ''}
          origin={t(`guests.import.review.${isOnList ? 'onList' : 'inFile'}`)}
        />
      </View>
      <View>
        <Text variant="caption" color="warning">
          {row.message.replace(row.phone, formatPhone(row.phone))}
        </Text>
        <ChangeLines changes={changes} />
        {action === 'update' && <SubEventChangeLine row={row} />}
      </View>
      <View role="radiogroup" aria-label={row.name} style={styles.answers}>
        <FilterPill
          label={t('guests.import.review.samePerson')}
          isSelected={action === sameAction}
          onPress={() => onChoose(sameAction)}
          style={styles.answer}
        />
        <FilterPill
          label={t('guests.import.review.different')}
          isSelected={action === 'add'}
          onPress={() => onChoose('add')}
          style={styles.answer}
        />
      </View>
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  answers: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  answer: {flexGrow: 1, minWidth: '45%'},
});
