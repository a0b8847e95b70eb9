import indigo from './gele-fan-3434A8.png';
import wine from './gele-fan-9C1C47.png';
import emerald from './gele-fan-0C7552.png';
import rust from './gele-fan-C2480F.png';
import plum from './gele-fan-7229A0.png';
import teal from './gele-fan-0A6E85.png';
import rose from './gele-fan-C92A6E.png';
import bronze from './gele-fan-87591A.png';

export const geleFanTiles = {
  '#3434A8': indigo,
  '#9C1C47': wine,
  '#0C7552': emerald,
  '#C2480F': rust,
  '#7229A0': plum,
  '#0A6E85': teal,
  '#C92A6E': rose,
  '#87591A': bronze,
};
