import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMainInviteLink} from '../../../api/inviteLinks';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/layout';
import {useDevice} from '../../../context/services';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {InvitationArtwork} from './InvitationArtwork';

/** Leads a published event that has no guests. It replaces the Guests tile. */
export function InvitationReadyCard({event}: {event: Schemas['Event']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactWidth();
  const link = useMainInviteLink(event.id);
  return (
    <Card variant="brand" style={styles.card}>
      <View style={styles.introduction}>
        <View style={styles.texts}>
          <Text role="heading" variant="displaySmall">
            {t('dashboard.ready.title')}
          </Text>
          <Text color="textSecondary">{t('dashboard.ready.message')}</Text>
        </View>
        {!isCompact && <InvitationArtwork event={event} />}
      </View>
      {link && <LinkRow url={link.url} />}
      <ListRow
        leading={<IconBadge icon={UsersRound} tone="onBrand" />}
        title={t('dashboard.features.guests')}
        caption={t('dashboard.ready.guests')}
        hasChevron
        onPress={() => navigation.navigate('Guests', {eventId: event.id})}
      />
    </Card>
  );
}

function LinkRow({url}: {url: string}) {
  const {t} = useTranslation();
  const {sharing} = useDevice();

  function copyLink() {
    sharing.copyText(url);
    showSuccessToast(t('common.linkCopied'));
  }

  return (
    <View style={styles.link}>
      <Text weight="medium" numberOfLines={1} ellipsizeMode="middle" style={styles.url}>
        {url.replace(/^https?:\/\//, '')}
      </Text>
      <Button
        label={t('dashboard.ready.copy')}
        accessibilityLabel={t('dashboard.ready.copyLink')}
        icon={Copy}
        variant="tonal"
        size="small"
        onPress={copyLink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingBottom: spacing.xs},
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  texts: {flex: 1, gap: spacing.xs},
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  url: {flex: 1},
});
