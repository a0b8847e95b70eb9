import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {Touchable} from '../../../components/buttons/Touchable';
import {ProgressBar} from '../../../components/indicators/Progress';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {describeSeats, getLinkName, getLinkStatus, isTakingReplies} from './linkLabels';
import type {LinkProps} from './linkProps';

export function GroupLinkRow({event, link, onOpenOverlay}: LinkProps) {
  const {t} = useTranslation();
  const name = getLinkName(link);
  const status = getLinkStatus(link, event);
  const isStopped = status === 'full' || status === 'closed';
  const openOptions = () => onOpenOverlay('options', link);

  return (
    <View style={styles.row}>
      <Touchable onPress={openOptions} style={styles.summary}>
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isStopped && (
              <Text variant="caption" weight="semibold" color="textBrand">
                {t(`inviteLinks.badges.${status}`)}
                {' · '}
              </Text>
            )}
            {describeSeats(link)}
          </Text>
        </View>
        {link.seatLimit !== undefined && (
          <ProgressBar
            value={link.takenSeatCount}
            total={link.seatLimit}
            color={event.themeColor}
          />
        )}
      </Touchable>
      {isTakingReplies(status) && (
        <Button
          label={t('inviteLinks.actions.share')}
          accessibilityLabel={t('inviteLinks.actions.shareNamed', {name})}
          variant="tonal"
          size="small"
          onPress={openOptions}
          style={styles.button}
        />
      )}
      {isStopped && (
        <Button
          label={t('common.edit')}
          accessibilityLabel={t('inviteLinks.actions.editNamed', {name})}
          variant="outline"
          size="small"
          onPress={() => onOpenOverlay(status === 'full' ? 'edit' : 'options', link)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  summary: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.md,
  },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  button: {minWidth: 72},
});
