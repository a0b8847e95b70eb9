import indigo from './arewa-knot-3434A8.png';
import wine from './arewa-knot-9C1C47.png';
import emerald from './arewa-knot-0C7552.png';
import rust from './arewa-knot-C2480F.png';
import plum from './arewa-knot-7229A0.png';
import teal from './arewa-knot-0A6E85.png';
import rose from './arewa-knot-C92A6E.png';
import bronze from './arewa-knot-87591A.png';

export const arewaKnotTiles = {
  '#3434A8': indigo,
  '#9C1C47': wine,
  '#0C7552': emerald,
  '#C2480F': rust,
  '#7229A0': plum,
  '#0A6E85': teal,
  '#C92A6E': rose,
  '#87591A': bronze,
};
