import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Avatar} from '../../components/graphics/Avatar';
import {Card} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {MessageBubble} from '../../components/whatsApp/MessageBubble';
import {spacing} from '../../constants/layout';
import {formatDate} from '../../utils/dates';
import {formatNaira} from '../../utils/money';
import {formatPhone, joinDetails} from '../../utils/text';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {describeGifts, describeTotal} from './giverLabels';

/** The giver whose turn it is. `children` are its buttons. */
export function GiverCard({
  thankYou,
  children,
}: PropsWithChildren<{thankYou: Schemas['ThankYou']}>) {
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  const {name, phone, amountKobo, thankedAt, text} = thankYou;
  const amount = amountKobo > 0 && (
    <Text variant="title" isNumeric>
      {formatNaira(amountKobo)}
    </Text>
  );
  return (
    <Card style={styles.card}>
      <View aria-live="polite">
        <ListRow
          overline={thankedAt && t('thankYous.lastThanked', {date: formatDate(thankedAt)})}
          title={name}
          caption={joinDetails(
            isCompact ? describeTotal(thankYou) : describeGifts(thankYou),
            phone && formatPhone(phone),
          )}
          avatar={<Avatar name={name} />}
          trailing={!isCompact && amount}
        />
        <MessageBubble text={text} />
      </View>
      {!phone && (
        <Text variant="caption" color="textSecondary">
          {t('thankYous.chooserHint')}
        </Text>
      )}
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md},
});
