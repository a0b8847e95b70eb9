import indigo from './aso-oke-stripe-3434A8.png';
import wine from './aso-oke-stripe-9C1C47.png';
import emerald from './aso-oke-stripe-0C7552.png';
import rust from './aso-oke-stripe-C2480F.png';
import plum from './aso-oke-stripe-7229A0.png';
import teal from './aso-oke-stripe-0A6E85.png';
import rose from './aso-oke-stripe-C92A6E.png';
import bronze from './aso-oke-stripe-87591A.png';

export const asoOkeStripeTiles = {
  '#3434A8': indigo,
  '#9C1C47': wine,
  '#0C7552': emerald,
  '#C2480F': rust,
  '#7229A0': plum,
  '#0A6E85': teal,
  '#C92A6E': rose,
  '#87591A': bronze,
};
