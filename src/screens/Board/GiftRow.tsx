import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/graphics/Avatar';
import {Icon} from '../../components/graphics/Icon';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii} from '../../constants/layout';
import {formatElapsedTime} from '../../utils/dates';
import {formatNaira} from '../../utils/money';
import {HideGiftButton, type GiftProps} from './HideGiftButton';

export function GiftRow({gift, now, onToggleHidden}: GiftProps & {now: number}) {
  const {t} = useTranslation();
  const isHiddenForHost = gift.hidden && onToggleHidden;
  const avatar =
    gift.anonymous || gift.hidden ? (
      <View style={styles.mask}>
        <Icon icon={VenetianMask} color="textSecondary" />
      </View>
    ) : (
      <Avatar name={gift.displayName} />
    );

  return (
    <ListRow
      isOnDark
      avatar={avatar}
      title={gift.displayName}
      caption={
        gift.message || t(isHiddenForHost ? 'board.hiddenCaption' : `board.kinds.${gift.kind}`)
      }
      trailing={
        <View>
          {gift.amountKobo !== undefined && (
            <Text variant="bodyLarge" weight="bold" color="accent" align="right" isNumeric>
              {formatNaira(gift.amountKobo)}
            </Text>
          )}
          <Text variant="caption" color="textOnDarkSecondary" align="right">
            {formatElapsedTime(gift.receivedAt, now)}
          </Text>
        </View>
      }
      action={<HideGiftButton gift={gift} onToggleHidden={onToggleHidden} variant="onDark" />}
    />
  );
}

const styles = StyleSheet.create({
  mask: {padding: 10, borderRadius: radii.pill, backgroundColor: colors.disabled},
});
