export const mealQuestion = {
  id: 'meal-1',
  prompt: 'What would you like to eat?',
  kind: 'choice',
  choices: ['Jollof rice', 'Amala'],
  isRequired: true,
  isRemoved: false,
};

export const songQuestion = {
  id: 'song-1',
  prompt: 'Which song gets you dancing?',
  kind: 'text',
  choices: [],
  isRequired: false,
  isRemoved: false,
};
