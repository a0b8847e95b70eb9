import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReadResult, Schemas} from '../../api/types';
import {Header} from '../../components/layout/Header';
import {Notice} from '../../components/indicators/Notice';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryState} from '../../components/states/QueryState';
import {ListSkeleton, Skeleton} from '../../components/states/Skeleton';
import {useDevice} from '../../context/services';

const skeleton = (
  <>
    <Skeleton height={236} />
    <Skeleton height={100} />
    <ListSkeleton rowCount={3} />
  </>
);

interface RegistryFrameProps {
  query: ReadResult<Schemas['Registry']>;
  audience: 'host' | 'guest';
  footer?: ReactNode;
  /** Renders a registry that is not empty. */
  children: (registry: Schemas['Registry']) => ReactNode;
}

/** The Screen around a registry, with its header and every state of its read. */
export function RegistryFrame({query, audience, footer, children}: RegistryFrameProps) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const {title, registryUrl: url} = query.data ?? {};
  const shareAction = {
    icon: Share2,
    label: t('registry.share'),
    onPress: () => sharing.shareText(t('registry.shareMessage', {title, url})),
  };

  return (
    <Screen
      header={
        <Header title={t('registry.title')} caption={title} actions={url ? [shareAction] : []} />
      }
      footer={footer}>
      <ScrollContent isRefreshable>
        <QueryState query={query} skeleton={skeleton}>
          {registry => (
            <>
              {!registry.isOpen && <ClosedNotice reason={registry.restriction?.reason} />}
              {registry.funds.length + registry.items.length === 0 ? (
                <EmptyState
                  illustration="gifts"
                  title={t(`registry.${audience}EmptyTitle`)}
                  message={t(`registry.${audience}EmptyMessage`)}
                />
              ) : (
                children(registry)
              )}
            </>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}

export function ClosedNotice({reason}: {reason?: string}) {
  const {t} = useTranslation();
  return <Notice tone="warning" icon={Lock} title={t('registry.closedTitle')} message={reason} />;
}
