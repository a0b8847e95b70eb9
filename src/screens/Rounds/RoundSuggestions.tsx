import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useEvent} from '../../api/events';
import {useCreateRound} from '../../api/rounds';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {spacing} from '../../constants/layout';
import {suggestedTitlesByEventType} from './suggestedTitles';

/** Offers the usual rounds of the event's type that `rounds` does not have yet. */
export function RoundSuggestions({eventId, rounds}: {eventId: string; rounds: Schemas['Round'][]}) {
  const {t} = useTranslation();
  const eventType = useEvent(eventId).data?.type ?? 'other';
  const titles = suggestedTitlesByEventType[eventType].filter(title =>
    rounds.every(round => round.title !== title),
  );
  if (titles.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('rounds.edit.suggestions')} />
      <View style={styles.suggestions}>
        {titles.map(title => (
          <SuggestionButton key={title} eventId={eventId} title={title} />
        ))}
      </View>
    </>
  );
}

function SuggestionButton({eventId, title}: {eventId: string; title: string}) {
  const {t} = useTranslation();
  const createRound = useCreateRound(eventId);
  return (
    <Button
      label={title}
      accessibilityLabel={t('rounds.edit.addSuggestion', {title})}
      icon={Plus}
      variant="outline"
      size="small"
      requiresNetwork
      // It stays busy until the reloaded list removes it, so a second tap adds no duplicate.
      isLoading={createRound.isPending || createRound.isSuccess}
      onPress={() => createRound.mutate({title})}
    />
  );
}

const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
