import {fireEvent, screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../../jest/fixtures';
import {buildGuest} from '../../../../jest/guestFixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {mealQuestion, songQuestion} from '../../../../jest/questionFixtures';
import {pressButton, renderScreen} from '../../../../jest/renderScreen';
import {buildGuestCounts} from '../../../../jest/reportFixtures';
import {guestScreens} from '../../Guests/routes';
import {questionScreens} from '../routes';

const eventId = buildEvent().id;
const eventPath = `/events/${eventId}`;
const mealPath = `${eventPath}/questions/${mealQuestion.id}`;
const mealTotals = {
  question: mealQuestion,
  answeredCount: 3,
  choices: [
    {answer: 'Amala', guestCount: 2, peopleCount: 5},
    {answer: 'Suya', guestCount: 1, peopleCount: 1},
  ],
};

async function renderQuestions(questions, eventOverrides = {}) {
  mockServer.onGet(eventPath).reply(200, buildEvent(eventOverrides));
  mockServer.onGet(`${eventPath}/answer-totals`).reply(200, {confirmedCount: 4, questions});
  mockServer.onPatch(mealPath).reply(200, mealQuestion);
  await renderScreen(questionScreens, 'Questions', {eventId});
}

test('a choice counts guests and people', async () => {
  await renderQuestions([mealTotals]);

  expect(await screen.findByText('2 guests · 5 people')).toBeOnTheScreen();
});

test('a withdrawn choice is marked', async () => {
  await renderQuestions([mealTotals]);

  expect(await screen.findByText('Suya (no longer offered)')).toBeOnTheScreen();
});

test.each([
  [/^Amala/, 'Amala'],
  [/^No answer/, ''],
])('the row %p lists its guests', async (rowName, answer) => {
  mockServer
    .onGet(`${mealPath}/answers`)
    .reply(({params}) => [
      200,
      buildPage(params.answer === answer ? [{id: 'guest-1', name: 'Hauwa Yakubu', answer}] : []),
    ]);
  await renderQuestions([mealTotals]);

  await pressButton(rowName);

  expect(await screen.findByText('Hauwa Yakubu')).toBeOnTheScreen();
});

test('an edit sends only what changed', async () => {
  await renderQuestions([mealTotals]);
  await pressButton(/^Edit/);

  await pressButton('Add choice');
  fireEvent.changeText(screen.getByLabelText('Choice 3'), 'Eba');
  await pressButton('Remove choice 1');
  await pressButton('Save');

  expect(getRequestBodies('patch', mealPath)).toEqual([{choices: ['Amala', 'Eba']}]);
});

test('a removed question can be asked again', async () => {
  await renderQuestions([{...mealTotals, question: {...mealQuestion, isRemoved: true}}]);

  await pressButton('Ask again');

  expect(getRequestBodies('patch', mealPath)).toEqual([{isRemoved: false}]);
});

test('five questions leave no Add button', async () => {
  await renderQuestions(
    ['1', '2', '3', '4', '5'].map(id => ({...mealTotals, question: {...mealQuestion, id}})),
  );

  expect(await screen.findByText('You can ask up to 5 questions.')).toBeOnTheScreen();
  expect(screen.queryByText('Add question')).toBeNull();
});

test('an ended event shows totals and offers no edit', async () => {
  await renderQuestions([mealTotals], {status: 'ended'});

  expect(await screen.findByText('Amala')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', {name: /^(Edit|Add)/})).toEqual([]);
});

describe('on a guest', () => {
  const guestPath = `${eventPath}/guests/guest-1`;

  beforeEach(async () => {
    const guest = buildGuest({answers: {'song-1': 'Sweet Mother'}});
    mockServer.onGet(eventPath).reply(200, buildEvent());
    mockServer.onGet(`${eventPath}/guests`).reply(200, buildPage([guest]));
    mockServer.onGet(`${eventPath}/guests/counts`).reply(200, buildGuestCounts({all: 1}));
    mockServer
      .onGet(`${eventPath}/questions`)
      .reply(200, buildPage([mealQuestion, {...songQuestion, isRemoved: true}]));
    mockServer.onPatch(guestPath).reply(200, guest);
    await renderScreen(guestScreens, 'Guests', {eventId});
    await pressButton(/Chiamaka Nwosu/);
  });

  test('the answer to a removed question is shown', async () => {
    expect(await screen.findByText('Sweet Mother')).toBeOnTheScreen();
  });

  test('the host answers while replying for them', async () => {
    await pressButton('Reply for this guest');
    fireEvent.press(await screen.findByRole('radio', {name: 'Coming'}));
    fireEvent.press(await screen.findByRole('radio', {name: 'Amala'}));
    await pressButton('Save reply');

    expect(getRequestBodies('patch', guestPath)[0].answers).toEqual({'meal-1': 'Amala'});
  });

  test('the host edits answers without changing the reply', async () => {
    await pressButton('Edit answers');
    fireEvent.changeText(await screen.findByLabelText(songQuestion.prompt), '');
    await pressButton('Save');

    expect(getRequestBodies('patch', guestPath)).toEqual([{answers: {'song-1': ''}}]);
  });
});
