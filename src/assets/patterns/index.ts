import type {ImageSourcePropType} from 'react-native';
import type {Schemas} from '../../api/types';
import ringsIndigo from './adire-rings-3434A8.png';
import ringsWine from './adire-rings-9C1C47.png';
import ringsEmerald from './adire-rings-0C7552.png';
import ringsRust from './adire-rings-C2480F.png';
import ringsPlum from './adire-rings-7229A0.png';
import ringsTeal from './adire-rings-0A6E85.png';
import ringsRose from './adire-rings-C92A6E.png';
import ringsBronze from './adire-rings-87591A.png';
import stripeIndigo from './aso-oke-stripe-3434A8.png';
import stripeWine from './aso-oke-stripe-9C1C47.png';
import stripeEmerald from './aso-oke-stripe-0C7552.png';
import stripeRust from './aso-oke-stripe-C2480F.png';
import stripePlum from './aso-oke-stripe-7229A0.png';
import stripeTeal from './aso-oke-stripe-0A6E85.png';
import stripeRose from './aso-oke-stripe-C92A6E.png';
import stripeBronze from './aso-oke-stripe-87591A.png';
import gridIndigo from './adire-grid-3434A8.png';
import gridWine from './adire-grid-9C1C47.png';
import gridEmerald from './adire-grid-0C7552.png';
import gridRust from './adire-grid-C2480F.png';
import gridPlum from './adire-grid-7229A0.png';
import gridTeal from './adire-grid-0A6E85.png';
import gridRose from './adire-grid-C92A6E.png';
import gridBronze from './adire-grid-87591A.png';
import fanIndigo from './gele-fan-3434A8.png';
import fanWine from './gele-fan-9C1C47.png';
import fanEmerald from './gele-fan-0C7552.png';
import fanRust from './gele-fan-C2480F.png';
import fanPlum from './gele-fan-7229A0.png';
import fanTeal from './gele-fan-0A6E85.png';
import fanRose from './gele-fan-C92A6E.png';
import fanBronze from './gele-fan-87591A.png';

type TilesByColor = Record<Schemas['ThemeColor'], ImageSourcePropType>;

export const patternTiles: Record<Schemas['CoverPattern'], TilesByColor> = {
  'adire-rings': {
    '#3434A8': ringsIndigo,
    '#9C1C47': ringsWine,
    '#0C7552': ringsEmerald,
    '#C2480F': ringsRust,
    '#7229A0': ringsPlum,
    '#0A6E85': ringsTeal,
    '#C92A6E': ringsRose,
    '#87591A': ringsBronze,
  },
  'aso-oke-stripe': {
    '#3434A8': stripeIndigo,
    '#9C1C47': stripeWine,
    '#0C7552': stripeEmerald,
    '#C2480F': stripeRust,
    '#7229A0': stripePlum,
    '#0A6E85': stripeTeal,
    '#C92A6E': stripeRose,
    '#87591A': stripeBronze,
  },
  'adire-grid': {
    '#3434A8': gridIndigo,
    '#9C1C47': gridWine,
    '#0C7552': gridEmerald,
    '#C2480F': gridRust,
    '#7229A0': gridPlum,
    '#0A6E85': gridTeal,
    '#C92A6E': gridRose,
    '#87591A': gridBronze,
  },
  'gele-fan': {
    '#3434A8': fanIndigo,
    '#9C1C47': fanWine,
    '#0C7552': fanEmerald,
    '#C2480F': fanRust,
    '#7229A0': fanPlum,
    '#0A6E85': fanTeal,
    '#C92A6E': fanRose,
    '#87591A': fanBronze,
  },
};
