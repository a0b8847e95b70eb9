import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getErrorMessage} from '../../api/errors';
import type {ReadResult} from '../../api/types';
import {spacing} from '../../constants/layout';
import {EmptyState} from './EmptyState';
import {ListSkeleton} from './Skeleton';
import {SlowRequestSpinner} from './SlowRequestSpinner';
import {StaleDataBanner} from './StaleDataBanner';

/** Returns the data to show. Cached data is withheld once the server says that access has ended. */
export function getVisibleData<Data>(query: ReadResult<Data>): Data | undefined {
  const isAccessRevoked = query.error?.status === 403 || query.error?.status === 404;
  return isAccessRevoked ? undefined : query.data;
}

interface QueryPlaceholderProps {
  query: ReadResult<unknown>;
  /** Matches the loaded layout. The default is a list. */
  skeleton?: ReactNode;
  isOnDark?: boolean;
}

/** The loading state, or the error with Retry, of a read that has no data to show. */
export function QueryPlaceholder({
  query,
  skeleton = <ListSkeleton />,
  isOnDark,
}: QueryPlaceholderProps) {
  const {t} = useTranslation();
  if (query.error) {
    return (
      <EmptyState
        illustration="error"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{
          label: t('common.retry'),
          icon: RotateCw,
          isLoading: query.isFetching,
          onPress: query.refetch,
        }}
        isOnDark={isOnDark}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton}
      <SlowRequestSpinner />
    </View>
  );
}

interface QueryStateProps<Data> extends QueryPlaceholderProps {
  query: ReadResult<Data>;
  /** False for a screen's second read, so that it shows one "Last updated" banner. */
  hasBanner?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and offline states of a read around its content. */
export function QueryState<Data>({hasBanner = true, children, ...props}: QueryStateProps<Data>) {
  const data = getVisibleData(props.query);
  if (data === undefined) {
    return <QueryPlaceholder {...props} />;
  }
  return (
    <>
      {hasBanner && <StaleDataBanner query={props.query} />}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.md},
});
