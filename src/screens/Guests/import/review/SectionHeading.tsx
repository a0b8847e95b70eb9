import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '../../../../components/buttons/TextButton';
import {StatusChip} from '../../../../components/indicators/StatusChip';
import {Text} from '../../../../components/text/Text';
import type {Tone} from '../../../../constants/colors';
import {minTouchSize, spacing} from '../../../../constants/layout';
import {formatCount} from '../../../../utils/text';
import {resolveAction, type RowAction, type RowActions} from './rowActions';
import {getTickAction, type Section, type SectionName} from './sections';

const sectionTones: Record<SectionName, Tone> = {
  invalid: 'error',
  possibleDuplicate: 'warning',
  updated: 'info',
  added: 'success',
  removed: 'neutral',
  repeated: 'neutral',
};

interface SectionHeadingProps {
  section: Section;
  actions: RowActions;
  onChoose: (action: RowAction) => void;
  /** Present while some of the section's rows are hidden. */
  onExpand?: () => void;
}

export function SectionHeading({section, actions, onChoose, onExpand}: SectionHeadingProps) {
  const {t} = useTranslation();
  const title = t(`guests.import.sections.${section.name}`);
  const tickAction = getTickAction(section.name);
  const isAllTicked = section.rows.every(row => resolveAction(row, actions) === tickAction);
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <Text role="heading" variant="bodyLarge" weight="semibold">
          {title}
        </Text>
        <StatusChip tone={sectionTones[section.name]} label={formatCount(section.rows.length)} />
      </View>
      {onExpand && (
        <TextButton
          label={t('guests.import.review.seeAll')}
          accessibilityLabel={t('guests.import.review.seeAllOf', {section: title})}
          onPress={onExpand}
        />
      )}
      {!onExpand && tickAction && section.rows.length > 1 && (
        <TextButton
          label={t(`guests.import.review.${isAllTicked ? 'untickAll' : 'tickAll'}`)}
          onPress={() => onChoose(isAllTicked ? 'skip' : tickAction)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {minHeight: minTouchSize, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
