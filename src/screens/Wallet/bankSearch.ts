const linkingWords = ['for', 'of'];

/** Matches part of a bank's name, or its usual short form: "GTBank", "GTB", "UBA". */
export function matchesBankName(name: string, search: string): boolean {
  const query = search.toLowerCase().replace(/\s/g, '');
  const words = name.toLowerCase().split(/\s+/);
  const mainWords = words.filter(word => !linkingWords.includes(word));
  const shortForm = mainWords
    .map((word, index) => (index < mainWords.length - 1 ? word[0] : word))
    .join('');
  return words.join('').includes(query) || shortForm.startsWith(query);
}
