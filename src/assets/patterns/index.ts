import type {ImageSourcePropType} from 'react-native';
import type {Schemas} from '../../api/types';
import {adireGridTiles} from './adireGrid';
import {adireRingsTiles} from './adireRings';
import {akweteWeaveTiles} from './akweteWeave';
import {arewaKnotTiles} from './arewaKnot';
import {asoOkeStripeTiles} from './asoOkeStripe';
import {geleFanTiles} from './geleFan';
import {laceTiles} from './lace';
import {pinstripeTiles} from './pinstripe';

type TilesByColor = Record<Schemas['ThemeColor'], ImageSourcePropType>;

/** Metro loads a named import on its first use, so a pattern's images load only when it is shown. */
export const tileLoaders: Record<Schemas['CoverPattern'], () => TilesByColor> = {
  'adire-rings': () => adireRingsTiles,
  'aso-oke-stripe': () => asoOkeStripeTiles,
  'adire-grid': () => adireGridTiles,
  'gele-fan': () => geleFanTiles,
  'akwete-weave': () => akweteWeaveTiles,
  'arewa-knot': () => arewaKnotTiles,
  lace: () => laceTiles,
  pinstripe: () => pinstripeTiles,
};
