import type {ScannerGuest} from '../db/scan';

/** The Hausa letters that Unicode does not decompose into a base and a mark. */
const hookedLetters: Record<string, string> = {ɓ: 'b', ɗ: 'd', ƙ: 'k', ƴ: 'y'};

const phoneSuffixLength = 4;

const searchNames = new WeakMap<ScannerGuest, string>();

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

function getSearchName(guest: ScannerGuest): string {
  const searchName = searchNames.get(guest) ?? foldForSearch(guest.name);
  searchNames.set(guest, searchName);
  return searchName;
}

/** Returns the guests whose name has every word of `query`, or whose phone ends as it does. */
export function searchGuests(guests: ScannerGuest[], query: string): ScannerGuest[] {
  const words = foldForSearch(query).split(' ');
  const digits = /^[\d\s()+-]+$/.test(query)
    ? query.replace(/\D/g, '').slice(-phoneSuffixLength)
    : '';
  const matchesName = (guest: ScannerGuest) =>
    words.every(word => getSearchName(guest).includes(word));
  const matchesPhone = (guest: ScannerGuest) =>
    digits !== '' && guest.phoneSuffix?.endsWith(digits);
  return guests
    .filter(guest => guest.status !== 'removed' && (matchesName(guest) || matchesPhone(guest)))
    .sort((left, right) => (getSearchName(left) < getSearchName(right) ? -1 : 1));
}
