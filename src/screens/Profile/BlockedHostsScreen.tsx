import {useTranslation} from 'react-i18next';
import {useBlockedHosts, useUnblockHost} from '../../api/safety';
import {Avatar} from '../../components/graphics/Avatar';
import {Button} from '../../components/buttons/Button';
import {Header} from '../../components/layout/Header';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/layout/Screen';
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
