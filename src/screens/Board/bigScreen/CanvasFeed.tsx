import Sparkles from 'lucide-react-native/icons/sparkles';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {DividedRows} from '../../../components/layout/Divider';
import {Icon} from '../../../components/graphics/Icon';
import {formatNaira} from '../../../utils/money';
import {CanvasText} from './CanvasText';

const rowCount = 3;

export function CanvasFeed({gifts}: {gifts: Schemas['BoardGift'][]}) {
  return (
    <View style={styles.feed}>
      <DividedRows isOnDark>
        {gifts.slice(0, rowCount).map(gift => (
          <View key={gift.id} style={styles.row}>
            <Icon icon={gift.anonymous ? VenetianMask : Sparkles} color="primary" size={38} />
            <CanvasText size={40} style={styles.name}>
              {gift.displayName}
            </CanvasText>
            {gift.amountKobo !== undefined && (
              <CanvasText size={40} color="accent" isNumeric>
                {formatNaira(gift.amountKobo)}
              </CanvasText>
            )}
          </View>
        ))}
      </DividedRows>
    </View>
  );
}

const styles = StyleSheet.create({
  feed: {paddingTop: 29},
  row: {height: 77, flexDirection: 'row', alignItems: 'center', gap: 16, paddingHorizontal: 8},
  name: {flex: 1},
});
