import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Avatar} from '../../components/graphics/Avatar';
import {Icon} from '../../components/graphics/Icon';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {formatElapsedTime} from '../../utils/dates';
import {formatNaira} from '../../utils/money';
import {formatGiftKind} from './boardLabels';
import {HideGiftButton, type GiftProps} from './HideGiftButton';

interface GiftRowProps extends GiftProps {
  giftStyle: Schemas['GiftStyle'];
  now: number;
}

export function GiftRow({gift, giftStyle, now, onToggleHidden}: GiftRowProps) {
  const {t} = useTranslation();
  const description =
    gift.hidden && onToggleHidden ? t('board.hiddenCaption') : formatGiftKind(gift, giftStyle);
  const avatar =
    gift.anonymous || gift.hidden ? (
      <View style={styles.mask}>
        <Icon icon={VenetianMask} color="textSecondary" />
      </View>
    ) : (
      <Avatar name={gift.displayName} />
    );

  return (
    <>
      <ListRow
        isOnDark
        avatar={avatar}
        title={gift.displayName}
        caption={gift.message ? undefined : description}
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
      {gift.message ? (
        <Text color="textOnDarkSecondary" style={styles.message}>
          {gift.message}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  message: {marginTop: -spacing.xs, marginBottom: spacing.md},
  mask: {padding: 10, borderRadius: radii.pill, backgroundColor: colors.disabled},
});
