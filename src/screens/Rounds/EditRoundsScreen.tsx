import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMoveRound, useRounds} from '../../api/rounds';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {IconButton} from '../../components/buttons/IconButton';
import {DividedRows} from '../../components/layout/Divider';
import {EventHeader} from '../../components/layout/EventHeader';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {ListRow} from '../../components/lists/ListRow';
import {getVisibleData, QueryState} from '../../components/states/QueryState';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import type {ScreenProps} from '../../navigation/types';
import {RemoveRoundDialog} from './RemoveRoundDialog';
import {RoundFormSheet} from './RoundFormSheet';
import {RoundNumber} from './RoundNumber';
import {RoundSuggestions} from './RoundSuggestions';

type OpenOverlay = {name: 'add'} | {name: 'edit' | 'remove'; round: Schemas['Round']};

export function EditRoundsScreen({route}: ScreenProps<'EditRounds'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const query = useRounds(eventId);
  const rounds = getVisibleData(query)?.items.filter(round => !round.isRemoved) ?? [];
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay>();
  const closeOverlay = () => setOpenOverlay(undefined);

  const footer = (
    <Button
      label={t('rounds.edit.add')}
      icon={Plus}
      requiresNetwork
      onPress={() => setOpenOverlay({name: 'add'})}
    />
  );
  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('rounds.edit.title')} />}
      footer={footer}>
      <ScrollContent isRefreshable>
        <QueryState query={query}>
          {() => (
            <>
              <Text color="textSecondary">
                {t(rounds.length > 0 ? 'rounds.edit.listHint' : 'rounds.edit.intro')}
              </Text>
              <DividedRows>
                {rounds.map((round, index) => (
                  <MovableRound
                    key={round.id}
                    eventId={eventId}
                    round={round}
                    index={index}
                    isLast={index === rounds.length - 1}
                    onPress={() => setOpenOverlay({name: 'edit', round})}
                  />
                ))}
              </DividedRows>
              <RoundSuggestions eventId={eventId} rounds={rounds} />
            </>
          )}
        </QueryState>
      </ScrollContent>
      {openOverlay?.name === 'add' && <RoundFormSheet eventId={eventId} onClose={closeOverlay} />}
      {openOverlay?.name === 'edit' && (
        <RoundFormSheet
          eventId={eventId}
          round={openOverlay.round}
          onRemove={() => setOpenOverlay({...openOverlay, name: 'remove'})}
          onClose={closeOverlay}
        />
      )}
      {openOverlay?.name === 'remove' && (
        <RemoveRoundDialog eventId={eventId} round={openOverlay.round} onClose={closeOverlay} />
      )}
    </Screen>
  );
}

interface MovableRoundProps {
  eventId: string;
  round: Schemas['Round'];
  index: number;
  isLast: boolean;
  onPress: () => void;
}

function MovableRound({eventId, round, index, isLast, onPress}: MovableRoundProps) {
  const {t} = useTranslation();
  const moveRound = useMoveRound(eventId, round.id);
  const buildMoveProps = (targetIndex: number) => ({
    requiresNetwork: true,
    isLoading: moveRound.isPending && moveRound.variables === targetIndex,
    onPress: () => moveRound.mutate(targetIndex),
  });
  return (
    <ListRow
      avatar={<RoundNumber index={index} />}
      title={round.title}
      onPress={onPress}
      action={
        <View style={styles.moveButtons}>
          <IconButton
            icon={ChevronUp}
            label={t('rounds.edit.moveUp', {title: round.title})}
            isDisabled={index === 0}
            {...buildMoveProps(index - 1)}
          />
          <IconButton
            icon={ChevronDown}
            label={t('rounds.edit.moveDown', {title: round.title})}
            isDisabled={isLast}
            {...buildMoveProps(index + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  moveButtons: {flexDirection: 'row', gap: spacing.sm},
});
