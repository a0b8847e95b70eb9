export const mealPrompt = 'What would you like to eat?';
export const songPrompt = 'Which song gets you dancing?';

export function createMealQuestion(host, event) {
  return host.post(`/events/${event.id}/questions`, {
    prompt: mealPrompt,
    kind: 'choice',
    choices: ['Jollof rice', 'Amala', 'Pounded yam'],
    isRequired: true,
  });
}

export function createSongQuestion(host, event) {
  return host.post(`/events/${event.id}/questions`, {prompt: songPrompt});
}

/** Chooses an answer on a guest page, whose radio inputs are hidden in their labels. */
export async function chooseOnWeb(scope, answer) {
  await scope.locator('label', {hasText: answer}).click();
}
