export interface NoteColors {
  background: string;
  foreground: string;
}

export const noteAspectRatio = 120 / 220;

const smallestNoteColors: NoteColors = {background: '#8FE3CF', foreground: '#06443C'};

const largerNotes = [
  {minKobo: 500_000, background: '#FFD166', foreground: '#472C00'},
  {minKobo: 100_000, background: '#FFB3CF', foreground: '#64102F'},
  {minKobo: 50_000, background: '#FFA563', foreground: '#4F1A00'},
];

/** Returns the colours of the largest note (₦200, ₦500, ₦1,000, ₦5,000) within `amountKobo`. */
export function getNoteColors(amountKobo: number): NoteColors {
  return largerNotes.find(note => amountKobo >= note.minKobo) ?? smallestNoteColors;
}
