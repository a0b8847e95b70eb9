import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSetQuestionRemoved} from '../../../api/questions';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {spacing} from '../../../constants/layout';
import {joinDetails} from '../../../utils/text';
import {toPluralValues} from '../../Guests/guestLabels';
import {TotalRow} from './TotalRow';

interface QuestionCardProps {
  eventId: string;
  totals: Schemas['QuestionTotals'];
  confirmedCount: number;
  isEditable: boolean;
  onEdit: () => void;
}

export function QuestionCard({
  eventId,
  totals,
  confirmedCount,
  isEditable,
  onEdit,
}: QuestionCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {question, answeredCount, choices} = totals;
  const {id: questionId, prompt, isRemoved} = question;
  const setRemoved = useSetQuestionRemoved(eventId, questionId);
  const openAnswers = (answer?: string) =>
    navigation.navigate('Answers', {eventId, questionId, prompt, answer});

  const action = isRemoved ? (
    <Button
      label={t('questions.askAgain')}
      variant="outline"
      size="small"
      requiresNetwork
      isLoading={setRemoved.isPending}
      onPress={() => setRemoved.mutate(false)}
    />
  ) : (
    <IconButton
      icon={Pencil}
      label={t('questions.editLabel', {prompt})}
      requiresNetwork
      onPress={onEdit}
    />
  );
  return (
    <Card variant={isRemoved ? 'muted' : 'outline'} style={styles.card}>
      <ListRow
        title={prompt}
        maxTitleLines={8}
        caption={joinDetails(
          isRemoved ? t('questions.removed') : question.isRequired && t('questions.required'),
          t('questions.answered', toPluralValues(answeredCount)),
        )}
        action={isEditable && action}
      />
      {choices.map(({answer, guestCount, peopleCount}) => (
        <TotalRow
          key={answer}
          label={question.choices.includes(answer) ? answer : t('questions.formerChoice', {answer})}
          guestCount={guestCount}
          peopleCount={peopleCount}
          answeredCount={answeredCount}
          onPress={() => openAnswers(answer)}
        />
      ))}
      {question.kind === 'text' && answeredCount > 0 && (
        <TotalRow
          label={t('questions.readAnswers')}
          guestCount={answeredCount}
          onPress={() => openAnswers()}
        />
      )}
      {!isRemoved && answeredCount < confirmedCount && (
        <TotalRow
          label={t('questions.unanswered')}
          guestCount={confirmedCount - answeredCount}
          onPress={() => openAnswers('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
});
