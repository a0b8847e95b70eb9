import Sparkles from 'lucide-react-native/icons/sparkles';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {DividedRows} from '../../../components/Divider';
import {Icon} from '../../../components/Icon';
import {formatNaira} from '../../../utils/money';
import {StageText} from './StageText';

const rowCount = 3;

export function StageFeed({gifts}: {gifts: Schemas['BoardGift'][]}) {
  return (
    <View style={styles.feed}>
      <DividedRows isOnDark>
        {gifts.slice(0, rowCount).map(gift => (
          <View key={gift.id} style={styles.row}>
            <Icon icon={gift.anonymous ? VenetianMask : Sparkles} color="primary" size={38} />
            <StageText size={40} style={styles.name}>
              {gift.displayName}
            </StageText>
            {gift.amountKobo !== undefined && (
              <StageText size={40} color="accent" isNumeric>
                {formatNaira(gift.amountKobo)}
              </StageText>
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
