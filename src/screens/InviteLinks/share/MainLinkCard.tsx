import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {CoverThumbnail} from '../../../components/covers/CoverArt';
import {Flyer, hasFlyer} from '../../../components/covers/Flyer';
import {Text} from '../../../components/text/Text';
import {radii, spacing} from '../../../constants/layout';
import {createEventTheme} from '../../../constants/themes';
import {removeUrlScheme} from '../../../utils/text';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {describeSeats, getLinkStatus, isTakingReplies} from './linkLabels';
import type {LinkProps} from './linkProps';
import {useLinkActions} from './useLinkActions';

const thumbnailSize = 84;
const maxFlyerHeight = 112;

/** The main link, with the one button that its status calls for. */
export function MainLinkCard({event, link, onOpenOverlay}: LinkProps) {
  const {t} = useTranslation();
  const actions = useLinkActions(link);
  const isCompact = useIsCompactWidth();
  const status = getLinkStatus(link, event);

  return (
    <View style={[styles.card, {backgroundColor: createEventTheme(event.themeColor).background}]}>
      <View style={styles.summary}>
        {!isCompact && (
          <View style={styles.thumbnail}>
            {hasFlyer(event) ? (
              <Flyer event={event} maxHeight={maxFlyerHeight} />
            ) : (
              <CoverThumbnail branding={event} size={thumbnailSize} />
            )}
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="caption" weight="semibold" color="accent">
            {t(`inviteLinks.statuses.${status}`)}
          </Text>
          <Text variant="displaySmall" color="textOnDark" numberOfLines={2}>
            {event.title}
          </Text>
          <Text weight="medium" color="textOnDark" selectable>
            {removeUrlScheme(link.url)}
          </Text>
          <Text variant="caption" color="textOnDarkSecondary">
            {describeSeats(link)}
          </Text>
        </View>
      </View>
      {isTakingReplies(status) && (
        <Button
          label={t('inviteLinks.actions.whatsApp')}
          icon={MessageCircle}
          onPress={actions.openWhatsApp}
        />
      )}
      {status === 'full' && (
        <Button
          label={t('inviteLinks.actions.addSeats')}
          icon={Plus}
          requiresNetwork
          onPress={() => onOpenOverlay('edit', link)}
        />
      )}
      {status === 'closed' && (
        <Button
          label={t('inviteLinks.actions.reopen')}
          icon={LockOpen}
          requiresNetwork
          isLoading={actions.isUpdating}
          onPress={() => actions.setClosed(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg, padding: spacing.lg, borderRadius: radii.cover},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  thumbnail: {width: thumbnailSize},
  texts: {flex: 1, minWidth: 0, gap: 2},
});
