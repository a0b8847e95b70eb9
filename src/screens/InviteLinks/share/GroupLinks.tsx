import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isActionAllowed} from '../../../api/eventActions';
import type {Schemas} from '../../../api/types';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {ListRow} from '../../../components/lists/ListRow';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {GroupLinkRow} from './GroupLinkRow';
import {LinkFormSheet} from './LinkFormSheet';
import type {LinkProps} from './linkProps';

interface GroupLinksProps extends Omit<LinkProps, 'link'> {
  links: Schemas['InviteLink'][];
}

export function GroupLinks({event, links, onOpenOverlay}: GroupLinksProps) {
  const {t} = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const canAdd = isActionAllowed(event, 'edit');
  const addAction = {
    label: t('inviteLinks.groups.add'),
    icon: Plus,
    onPress: () => setIsAdding(true),
  };

  if (!canAdd && links.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('inviteLinks.groups.title')}
        action={canAdd ? addAction : undefined}
      />
      <Text variant="caption" color="textSecondary">
        {t('inviteLinks.groups.hint')}
      </Text>
      {links.length === 0 && (
        <Card hasRows style={styles.emptyCard}>
          <ListRow
            avatar={<IconBadge icon={UsersRound} />}
            title={t('inviteLinks.groups.emptyTitle')}
            caption={t('inviteLinks.groups.emptyMessage')}
            hasChevron
            onPress={addAction.onPress}
          />
        </Card>
      )}
      <DividedRows>
        {links.map(link => (
          <GroupLinkRow key={link.id} event={event} link={link} onOpenOverlay={onOpenOverlay} />
        ))}
      </DividedRows>
      {isAdding && <LinkFormSheet event={event} onClose={() => setIsAdding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: spacing.sm},
  emptyCard: {marginTop: spacing.md},
});
