import type {ReactNode} from 'react';
import type {ReadResult} from '../../api/types';
import {Header} from '../layout/Header';
import {Screen} from '../layout/Screen';
import {ScrollContent} from '../layout/ScrollContent';
import {getVisibleData, QueryPlaceholder} from './QueryState';
import {ListSkeleton, Skeleton} from './Skeleton';

interface QueryScreenProps<Data> {
  query: ReadResult<Data>;
  /** Renders the whole Screen, including a StaleDataBanner. */
  children: (data: Data) => ReactNode;
}

const coverSkeleton = (
  <>
    <Skeleton height={180} />
    <ListSkeleton />
  </>
);

/** QueryState for a screen whose header, background or footer depends on the data. */
export function QueryScreen<Data>({query, children}: QueryScreenProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) {
    return children(data);
  }
  return (
    <Screen header={<Header />}>
      <ScrollContent>
        <QueryPlaceholder query={query} skeleton={coverSkeleton} />
      </ScrollContent>
    </Screen>
  );
}
