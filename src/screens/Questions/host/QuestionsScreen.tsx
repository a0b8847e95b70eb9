import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findRestriction} from '../../../api/eventActions';
import {useEvent} from '../../../api/events';
import {useAnswerTotals} from '../../../api/questions';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {EventHeader} from '../../../components/layout/EventHeader';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryState} from '../../../components/states/QueryState';
import {Skeleton} from '../../../components/states/Skeleton';
import {Text} from '../../../components/text/Text';
import type {ScreenProps} from '../../../navigation/types';
import {toPluralValues} from '../../Guests/guestLabels';
import {QuestionCard} from './QuestionCard';
import {QuestionSheet} from './QuestionSheet';
import {RemoveQuestionDialog} from './RemoveQuestionDialog';

const maxAskedCount = 5;

const skeleton = (
  <>
    <Skeleton height={220} />
    <Skeleton height={120} />
  </>
);

type OpenOverlay =
  | {name: 'form'; question?: Schemas['Question']}
  | {name: 'remove'; question: Schemas['Question']};

export function QuestionsScreen({route}: ScreenProps<'Questions'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const event = useEvent(eventId).data;
  const query = useAnswerTotals(eventId);
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay>();
  const closeOverlay = () => setOpenOverlay(undefined);
  const restriction = event && findRestriction(event, 'edit');
  const asked = query.data?.questions.filter(({question}) => !question.isRemoved) ?? [];
  const removed = query.data?.questions.filter(({question}) => question.isRemoved) ?? [];

  const footer =
    asked.length < maxAskedCount ? (
      <Button
        label={t('questions.add')}
        icon={Plus}
        requiresNetwork
        onPress={() => setOpenOverlay({name: 'form'})}
      />
    ) : (
      <Text color="textSecondary" align="center">
        {t('questions.limit', {maxAskedCount})}
      </Text>
    );

  function renderTotals({questions, confirmedCount}: Schemas['AnswerTotals']) {
    if (questions.length === 0) {
      return (
        <EmptyState
          illustration="guests"
          title={t('questions.emptyTitle')}
          message={t('questions.emptyMessage')}
        />
      );
    }
    return (
      <>
        <Text color="textSecondary">{t('questions.summary', toPluralValues(confirmedCount))}</Text>
        {[...asked, ...removed].map(totals => (
          <QuestionCard
            key={totals.question.id}
            eventId={eventId}
            totals={totals}
            confirmedCount={confirmedCount}
            isEditable={!restriction}
            onEdit={() => setOpenOverlay({name: 'form', question: totals.question})}
          />
        ))}
      </>
    );
  }

  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('questions.title')} />}
      footer={!restriction && footer}>
      <ScrollContent isRefreshable>
        <RestrictionNotice restriction={restriction} />
        <QueryState query={query} skeleton={skeleton}>
          {renderTotals}
        </QueryState>
      </ScrollContent>
      {openOverlay?.name === 'form' && (
        <QuestionSheet
          eventId={eventId}
          question={openOverlay.question}
          onRemove={question => setOpenOverlay({name: 'remove', question})}
          onClose={closeOverlay}
        />
      )}
      {openOverlay?.name === 'remove' && (
        <RemoveQuestionDialog
          eventId={eventId}
          question={openOverlay.question}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
