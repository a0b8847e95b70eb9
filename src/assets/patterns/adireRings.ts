import indigo from './adire-rings-3434A8.png';
import wine from './adire-rings-9C1C47.png';
import emerald from './adire-rings-0C7552.png';
import rust from './adire-rings-C2480F.png';
import plum from './adire-rings-7229A0.png';
import teal from './adire-rings-0A6E85.png';
import rose from './adire-rings-C92A6E.png';
import bronze from './adire-rings-87591A.png';

export const adireRingsTiles = {
  '#3434A8': indigo,
  '#9C1C47': wine,
  '#0C7552': emerald,
  '#C2480F': rust,
  '#7229A0': plum,
  '#0A6E85': teal,
  '#C92A6E': rose,
  '#87591A': bronze,
};
