import Sparkles from 'lucide-react-native/icons/sparkles';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {DividedRows} from '../../../components/layout/Divider';
import {Icon} from '../../../components/graphics/Icon';
import {formatNaira} from '../../../utils/money';
import {CanvasText} from './CanvasText';
import {FittedParagraph} from './FittedContent';

export const maxFeedRowCount = 3;
const rowHeight = 72;
const topPadding = 16;

export function computeFeedHeight(rowCount: number): number {
  return rowCount === 0 ? 0 : topPadding + rowCount * rowHeight;
}

export function CanvasFeed({gifts}: {gifts: Schemas['BoardGift'][]}) {
  return (
    <View style={styles.feed}>
      <DividedRows isOnDark>
        {gifts.map(gift => (
          <View key={gift.id} style={styles.row}>
            <Icon icon={gift.anonymous ? VenetianMask : Sparkles} color="primary" size={38} />
            <View style={styles.name}>
              <FittedParagraph size={36} height={rowHeight}>
                {gift.displayName}
              </FittedParagraph>
            </View>
            {gift.amountKobo !== undefined && (
              <CanvasText size={36} color="accent" isNumeric>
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
  feed: {paddingTop: topPadding},
  row: {
    height: rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 8,
  },
  name: {flex: 1},
});
