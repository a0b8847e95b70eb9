import {useTranslation} from 'react-i18next';
import {useBlockedHosts, useUnblockHost} from '../../api/safety';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';

export function BlockedHostsScreen() {
  const {t} = useTranslation();
  const hosts = useBlockedHosts();
  const unblockHost = useUnblockHost();
  return (
    <Screen header={<Header title={t('safety.blockedHosts')} />}>
      <PagedList
        query={hosts}
        renderItem={({id, displayName}) => (
          <ListRow
            title={displayName}
            leading={<Avatar name={displayName} />}
            action={
              <Button
                label={t('safety.unblock')}
                accessibilityLabel={t('safety.unblockHost', {name: displayName})}
                size="small"
                variant="outline"
                requiresNetwork
                isLoading={unblockHost.isPending && unblockHost.variables === id}
                onPress={() => unblockHost.mutate(id)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            illustration="guests"
            title={t('safety.noBlocksTitle')}
            message={t('safety.noBlocksMessage')}
          />
        }
      />
    </Screen>
  );
}
