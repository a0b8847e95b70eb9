import indigo from './akwete-weave-3434A8.png';
import wine from './akwete-weave-9C1C47.png';
import emerald from './akwete-weave-0C7552.png';
import rust from './akwete-weave-C2480F.png';
import plum from './akwete-weave-7229A0.png';
import teal from './akwete-weave-0A6E85.png';
import rose from './akwete-weave-C92A6E.png';
import bronze from './akwete-weave-87591A.png';

export const akweteWeaveTiles = {
  '#3434A8': indigo,
  '#9C1C47': wine,
  '#0C7552': emerald,
  '#C2480F': rust,
  '#7229A0': plum,
  '#0A6E85': teal,
  '#C92A6E': rose,
  '#87591A': bronze,
};
