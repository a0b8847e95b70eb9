import {Stack} from '../../navigation/Stack';
import {AnswersScreen} from './host/AnswersScreen';
import {QuestionsScreen} from './host/QuestionsScreen';

export const questionScreens = (
  <>
    <Stack.Screen name="Questions" getComponent={() => QuestionsScreen} />
    <Stack.Screen name="Answers" getComponent={() => AnswersScreen} />
  </>
);
