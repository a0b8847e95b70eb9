import indigo from './pinstripe-3434A8.png';
import wine from './pinstripe-9C1C47.png';
import emerald from './pinstripe-0C7552.png';
import rust from './pinstripe-C2480F.png';
import plum from './pinstripe-7229A0.png';
import teal from './pinstripe-0A6E85.png';
import rose from './pinstripe-C92A6E.png';
import bronze from './pinstripe-87591A.png';

export const pinstripeTiles = {
  '#3434A8': indigo,
  '#9C1C47': wine,
  '#0C7552': emerald,
  '#C2480F': rust,
  '#7229A0': plum,
  '#0A6E85': teal,
  '#C92A6E': rose,
  '#87591A': bronze,
};
