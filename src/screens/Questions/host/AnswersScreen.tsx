import {useTranslation} from 'react-i18next';
import {useAnswers} from '../../../api/questions';
import {Avatar} from '../../../components/graphics/Avatar';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ListRow} from '../../../components/lists/ListRow';
import {PagedList} from '../../../components/lists/PagedList';
import {EmptyState} from '../../../components/states/EmptyState';
import type {ScreenProps} from '../../../navigation/types';
import {AnswerRow} from '../answers/AnswerRow';

export function AnswersScreen({route}: ScreenProps<'Answers'>) {
  const {eventId, questionId, prompt, answer} = route.params;
  const {t} = useTranslation();
  const query = useAnswers(eventId, questionId, answer);
  const title = answer === '' ? t('questions.unanswered') : answer ?? t('questions.answers.title');
  return (
    <Screen header={<Header title={title} caption={prompt} />}>
      <PagedList
        query={query}
        renderItem={item =>
          answer === undefined ? (
            <AnswerRow label={item.name} answer={item.answer} />
          ) : (
            <ListRow title={item.name} avatar={<Avatar name={item.name} />} />
          )
        }
        empty={
          <EmptyState
            illustration="guests"
            title={t('questions.answers.emptyTitle')}
            message={t('questions.answers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
