import {useNavigation} from '@react-navigation/native';
import MailOpen from 'lucide-react-native/icons/mail-open';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useMyInvitations} from '../../api/invitations';
import {usePasses} from '../../api/passes';
import {Card} from '../../components/layout/Card';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {QueryState} from '../../components/states/QueryState';
import {ListSkeleton} from '../../components/states/Skeleton';
import {InvitationRow} from './InvitationRow';

const maxRowCount = 3;

export function InvitationsSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useMyInvitations();
  // Home is always mounted, so this read keeps every pass on the phone, opened or not.
  usePasses();
  const seeAllAction = {
    label: t('common.seeAll'),
    accessibilityLabel: t('invitations.seeAll'),
    onPress: () => navigation.navigate('Invitations'),
  };

  return (
    <>
      <SectionHeader
        title={t('invitations.title')}
        action={query.data?.length ? seeAllAction : undefined}
      />
      <QueryState query={query} hasBanner={false} skeleton={<ListSkeleton rowCount={2} />}>
        {invitations =>
          invitations.length > 0 ? (
            <View>
              {invitations.slice(0, maxRowCount).map(invitation => (
                <InvitationRow
                  key={invitation.id}
                  invitation={invitation}
                  invitations={invitations}
                />
              ))}
            </View>
          ) : (
            <Card variant="muted" hasRows>
              <ListRow
                title={t('invitations.emptyTitle')}
                caption={t('invitations.emptyHint')}
                leading={<IconBadge icon={MailOpen} size={44} />}
                hasChevron
                onPress={() => navigation.navigate('Tabs', {screen: 'Discover'})}
              />
            </Card>
          )
        }
      </QueryState>
    </>
  );
}
