import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, StyleSheet, View} from 'react-native';
import {getErrorMessage} from '../../api/errors';
import {colors, type ColorName} from '../../constants/colors';
import {screenPadding, spacing} from '../../constants/layout';
import {ErrorNotice} from '../indicators/Notice';
import {SearchField} from '../inputs/SearchField';
import {Divider} from '../layout/Divider';
import {ListRow} from '../lists/ListRow';
import {Text} from '../text/Text';
import {Sheet} from './Sheet';
import {useOverlay} from './useOverlay';

const maxChoicesWithoutSearch = 8;

export interface Choice {
  value: string;
  title: string;
  caption?: string;
  captionColor?: ColorName;
}

interface ChoiceSheetProps {
  title: string;
  choices: Choice[];
  /** The sheet waits for this write, and stays open with the error when it fails. */
  sendWrite?: (value: string) => Promise<unknown>;
  /** Runs after the sheet has closed. */
  onChosen: (choice: Choice) => void;
  onClose: () => void;
}

/** Picks one of any number of choices with one tap. */
export function ChoiceSheet({title, choices, sendWrite, onChosen, onClose}: ChoiceSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const [search, setSearch] = useState('');
  const [pendingValue, setPendingValue] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const hasSearch = choices.length > maxChoicesWithoutSearch;
  const searchText = search.trim().toLowerCase();

  async function submitChoice(choice: Choice) {
    setPendingValue(choice.value);
    try {
      await sendWrite?.(choice.value);
      overlay.close(() => onChosen(choice));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setPendingValue(undefined);
    }
  }

  return (
    <Sheet overlay={overlay} title={title} hasOwnList>
      <View style={[styles.content, hasSearch && styles.fixedHeight]}>
        <ErrorNotice message={errorMessage} />
        {hasSearch && (
          <SearchField label={t('common.search')} value={search} onChange={setSearch} />
        )}
        <FlatList
          data={choices.filter(choice => choice.title.toLowerCase().includes(searchText))}
          keyExtractor={choice => `choice:${choice.value}`}
          renderItem={({item: choice}) => (
            <ListRow
              title={choice.title}
              caption={choice.caption}
              captionColor={choice.captionColor}
              trailing={
                sendWrite &&
                choice.value === pendingValue && <ActivityIndicator color={colors.primary} />
              }
              disabled={pendingValue !== undefined}
              onPress={() => submitChoice(choice)}
            />
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Text color="textSecondary" align="center" style={styles.noMatch}>
              {t('common.nothingFound')}
            </Text>
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {flexShrink: 1, gap: spacing.sm, paddingHorizontal: screenPadding},
  // A fixed height keeps the sheet still while the search narrows the list.
  fixedHeight: {height: 560},
  noMatch: {paddingVertical: spacing.xxl},
});
