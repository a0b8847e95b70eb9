import type {ScannerGuest} from '../db/scan';

/** The Hausa letters that Unicode does not decompose into a base and a mark. */
const hookedLetters: Record<string, string> = {ɓ: 'b', ɗ: 'd', ƙ: 'k', ƴ: 'y'};

const phoneSuffixLength = 4;

type Person = Pick<ScannerGuest, 'name' | 'phoneSuffix'>;

const searchNames = new WeakMap<Person, string>();

/** Returns the form in which names are compared. It equals the server's text.FoldForSearch. */
export function foldForSearch(text: string): string {
  return text
    .replace(/[\t\n]/g, ' ')
    .replace(/[\p{Cc}\p{Bidi_Control}\u200b\ufeff]/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFKD')
    .replace(/\p{Mn}/gu, '')
    .toLowerCase()
    .replace(/[ɓɗƙƴ]/g, letter => hookedLetters[letter] ?? letter)
    .replace(/’/g, "'");
}

function getSearchName(person: Person): string {
  const searchName = searchNames.get(person) ?? foldForSearch(person.name);
  searchNames.set(person, searchName);
  return searchName;
}

/** Returns the people whose name has every word of `query`, or whose phone ends as it does. */
export function searchPeople<Match extends Person>(people: Match[], query: string): Match[] {
  const words = foldForSearch(query).split(' ');
  const digits = /^[\d\s()+-]+$/.test(query)
    ? query.replace(/\D/g, '').slice(-phoneSuffixLength)
    : '';
  const matchesName = (person: Person) => words.every(word => getSearchName(person).includes(word));
  const matchesPhone = (person: Person) => digits !== '' && person.phoneSuffix?.endsWith(digits);
  return people
    .filter(person => matchesName(person) || matchesPhone(person))
    .sort((left, right) => (getSearchName(left) < getSearchName(right) ? -1 : 1));
}

export function searchGuests(guests: ScannerGuest[], query: string): ScannerGuest[] {
  return searchPeople(guests, query).filter(guest => guest.status !== 'removed');
}
