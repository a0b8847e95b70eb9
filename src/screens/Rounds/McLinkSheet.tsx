import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getErrorMessage} from '../../api/errors';
import {useIssueMcLink, useMcLink, useRevokeMcLink} from '../../api/rounds';
import {Button} from '../../components/buttons/Button';
import {useCopyLink} from '../../components/buttons/useCopyLink';
import {QrCode} from '../../components/graphics/QrCode';
import {ErrorNotice} from '../../components/indicators/Notice';
import {Card} from '../../components/layout/Card';
import {ActionRows} from '../../components/overlays/ActionSheet';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {Sheet} from '../../components/overlays/Sheet';
import {useOverlay, type Overlay} from '../../components/overlays/useOverlay';
import {QueryState} from '../../components/states/QueryState';
import {Skeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/text/Text';
import {controlHeight, spacing} from '../../constants/layout';
import {useShareMcLink} from './useShareMcLink';

export function McLinkSheet({eventId, onClose}: {eventId: string; onClose: () => void}) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const linkQuery = useMcLink(eventId);
  const revokeLink = useRevokeMcLink(eventId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet overlay={overlay} title={t('rounds.mc.title')}>
      <Text color="textSecondary">{t('rounds.mc.description')}</Text>
      <QueryState query={linkQuery} skeleton={<Skeleton height={controlHeight} />}>
        {({url}) =>
          url ? (
            <>
              <IssuedLink eventId={eventId} url={url} overlay={overlay} />
              <Button
                label={t('rounds.mc.revoke')}
                variant="danger"
                requiresNetwork
                onPress={() => setIsConfirming(true)}
              />
            </>
          ) : (
            <CreateLinkButton eventId={eventId} />
          )
        }
      </QueryState>
      {isConfirming && (
        <ConfirmDialog
          title={t('rounds.mc.revokeTitle')}
          message={t('rounds.mc.revokeMessage')}
          confirmLabel={t('rounds.mc.revokeConfirm')}
          isDestructive
          sendWrite={() => revokeLink.mutateAsync()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}

function CreateLinkButton({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const issueLink = useIssueMcLink(eventId);
  const [errorMessage, setErrorMessage] = useState<string>();
  return (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={t('rounds.mc.create')}
        requiresNetwork
        isLoading={issueLink.isPending}
        onPress={() =>
          issueLink.mutateAsync().catch(error => setErrorMessage(getErrorMessage(error)))
        }
      />
    </>
  );
}

function IssuedLink({eventId, url, overlay}: {eventId: string; url: string; overlay: Overlay}) {
  const {t} = useTranslation();
  const shareLink = useShareMcLink(eventId);
  const copyLink = useCopyLink(url);
  return (
    <>
      <Card variant="muted" style={styles.codeCard}>
        <QrCode value={url} size={112} label={t('rounds.mc.qrCode')} />
        <Text weight="semibold" style={styles.scanHint}>
          {t('rounds.mc.scanHint')}
        </Text>
      </Card>
      <ActionRows
        overlay={overlay}
        actions={[
          {label: t('rounds.mc.send'), icon: Share2, onPress: () => shareLink(url)},
          {label: t('rounds.mc.copy'), icon: Copy, onPress: copyLink},
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  codeCard: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.md},
  scanHint: {flex: 1},
});
