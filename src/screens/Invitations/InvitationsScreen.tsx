import {useTranslation} from 'react-i18next';
import {useMyInvitations} from '../../api/invitations';
import {Header} from '../../components/layout/Header';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import type {ScreenProps} from '../../navigation/types';
import {InvitationRow} from './InvitationRow';

export function InvitationsScreen({navigation}: ScreenProps<'Invitations'>) {
  const {t} = useTranslation();
  const query = useMyInvitations();
  return (
    <Screen header={<Header title={t('invitations.title')} />}>
      <PagedList
        query={query}
        renderItem={invitation => (
          <InvitationRow invitation={invitation} invitations={query.data ?? []} />
        )}
        empty={
          <EmptyState
            illustration="event"
            title={t('invitations.emptyTitle')}
            message={t('invitations.emptyMessage')}
            action={{
              label: t('invitations.discover'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Discover'}),
            }}
          />
        }
      />
    </Screen>
  );
}
