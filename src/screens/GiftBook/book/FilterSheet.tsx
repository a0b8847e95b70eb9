import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGiftOptions} from '../../../api/giftBook';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {QueryState} from '../../../components/states/QueryState';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {isFilterActive, listFilters, toggleFilter, type GiftFilter} from './giftFilters';

interface SelectionProps {
  activeFilters: GiftFilter[];
  onChange: (activeFilters: GiftFilter[]) => void;
}

export function FilterSheet({
  eventId,
  onClose,
  ...selection
}: SelectionProps & {eventId: string; onClose: () => void}) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const optionsQuery = useGiftOptions(eventId);
  const footer = (
    <ButtonRow>
      <Button
        label={t('giftBook.filters.clear')}
        variant="outline"
        isDisabled={selection.activeFilters.length === 0}
        onPress={() => selection.onChange([])}
      />
      <Button label={t('giftBook.filters.apply')} onPress={() => overlay.close()} />
    </ButtonRow>
  );
  return (
    <Sheet overlay={overlay} title={t('giftBook.filters.title')} footer={footer}>
      <QueryState query={optionsQuery} hasBanner={false}>
        {options => <FilterGroups filters={listFilters(options)} {...selection} />}
      </QueryState>
    </Sheet>
  );
}

function FilterGroups({
  filters,
  activeFilters,
  onChange,
}: SelectionProps & {filters: GiftFilter[]}) {
  const {t} = useTranslation();
  const groups = [...new Set(filters.map(filter => filter.group))];
  return groups.map(group => (
    <View key={group}>
      <Text role="heading" weight="semibold">
        {t(`giftBook.filters.groups.${group}`)}
      </Text>
      <View style={styles.pills}>
        {filters
          .filter(filter => filter.group === group)
          .map(filter => (
            <FilterPill
              key={filter.id}
              role="checkbox"
              label={filter.label}
              isSelected={isFilterActive(activeFilters, filter)}
              onPress={() => onChange(toggleFilter(activeFilters, filter))}
              style={styles.pill}
            />
          ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  pill: {maxWidth: '100%'},
});
