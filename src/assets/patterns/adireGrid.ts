import indigo from './adire-grid-3434A8.png';
import wine from './adire-grid-9C1C47.png';
import emerald from './adire-grid-0C7552.png';
import rust from './adire-grid-C2480F.png';
import plum from './adire-grid-7229A0.png';
import teal from './adire-grid-0A6E85.png';
import rose from './adire-grid-C92A6E.png';
import bronze from './adire-grid-87591A.png';

export const adireGridTiles = {
  '#3434A8': indigo,
  '#9C1C47': wine,
  '#0C7552': emerald,
  '#C2480F': rust,
  '#7229A0': plum,
  '#0A6E85': teal,
  '#C92A6E': rose,
  '#87591A': bronze,
};
