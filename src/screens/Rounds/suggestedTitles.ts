import type {Schemas} from '../../api/types';

const weddingTitles = [
  'Couple’s first dance',
  'Mother of the bride',
  'Mother of the groom',
  'Bride’s parents',
  'Groom’s parents',
  'Friends of the couple',
  'Everybody',
];
const launchingTitles = ['Chairman', 'Chief launcher', 'High table', 'Everybody'];

export const suggestedTitlesByEventType: Record<Schemas['EventType'], string[]> = {
  wedding: weddingTitles,
  traditional: weddingTitles,
  birthday: ['The celebrant', 'Family', 'Friends', 'Everybody'],
  religious: ['Elders', 'Men', 'Women', 'Youth', 'Visitors', 'Everybody'],
  fundraiser: launchingTitles,
  community: launchingTitles,
  conference: [],
  corporate: [],
  other: ['Family', 'Friends', 'Everybody'],
};
