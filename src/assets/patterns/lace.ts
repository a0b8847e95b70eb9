import indigo from './lace-3434A8.png';
import wine from './lace-9C1C47.png';
import emerald from './lace-0C7552.png';
import rust from './lace-C2480F.png';
import plum from './lace-7229A0.png';
import teal from './lace-0A6E85.png';
import rose from './lace-C92A6E.png';
import bronze from './lace-87591A.png';

export const laceTiles = {
  '#3434A8': indigo,
  '#9C1C47': wine,
  '#0C7552': emerald,
  '#C2480F': rust,
  '#7229A0': plum,
  '#0A6E85': teal,
  '#C92A6E': rose,
  '#87591A': bronze,
};
