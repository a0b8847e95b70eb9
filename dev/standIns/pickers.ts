import type {PickedContact, PickedFile, Pickers} from '../../src/device/types';

/** The contact picker returns these in turn. The null entry is a cancellation. */
const contactResults: (PickedContact | null)[] = [
  {name: 'Aunty Bísí', phones: ['0802 555 0111'], emails: []},
  {
    name: 'Ifeanyi Obi',
    phones: ['0805 555 0122', '+234 906 555 0133'],
    emails: ['ifeanyi@example.com'],
  },
  {name: 'Hauwa Ɗanjuma', phones: [], emails: ['hauwa@example.com']},
  null,
];
let pickCount = 0;

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? {name: file.name, byteCount: file.size, formValue: file} : null);
    });
    input.click();
  });
}

export const pickers: Pickers = {
  pickContact: async () => contactResults[pickCount++ % contactResults.length] ?? null,
  pickImage: () => pickFile('image/*'),
  pickDocument: () => pickFile('.csv,.tsv,.txt,.vcf,.xlsx'),
};
