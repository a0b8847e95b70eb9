import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {colors} from '../../constants/colors';

/** Returns a pull-to-refresh control that reloads every mounted query. */
export function useRefreshControl() {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({type: 'active'});
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
