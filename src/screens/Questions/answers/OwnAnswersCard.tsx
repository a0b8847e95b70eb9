import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useUpdateOwnAnswers} from '../../../api/questions';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {AnswerRow} from './AnswerRow';
import {AnswersSheet} from './AnswersSheet';

/** In the other open states, the reply asks the questions. */
const repliedStates: Schemas['InvitationState'][] = [
  'going',
  'checked_in',
  'awaiting_approval',
  'awaiting_ticket',
];

export function OwnAnswersCard({invitation}: {invitation: Schemas['Invitation']}) {
  const {t} = useTranslation();
  const {questions = [], guest, state, token} = invitation;
  const updateAnswers = useUpdateOwnAnswers(token);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (questions.length === 0 || !repliedStates.includes(state)) {
    return null;
  }
  const action = questions.every(({id}) => guest.answers?.[id]) ? 'change' : 'answer';

  return (
    <Card variant="onDark" style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" weight="semibold" color="accent" style={styles.title}>
          {t('questions.own.title')}
        </Text>
        <Button
          label={t(`questions.own.${action}`)}
          accessibilityLabel={t(`questions.own.${action}Label`)}
          variant="onDark"
          size="small"
          requiresNetwork
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <DividedRows isOnDark>
        {questions.map(({id, prompt}) => (
          <AnswerRow key={id} label={prompt} answer={guest.answers?.[id]} isOnDark />
        ))}
      </DividedRows>
      {isSheetOpen && (
        <AnswersSheet
          title={t('questions.own.title')}
          submitLabel={t('common.save')}
          questions={questions}
          savedAnswers={guest.answers}
          onSubmit={updateAnswers.mutateAsync}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.sm, paddingBottom: spacing.xs},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
