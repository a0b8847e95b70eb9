import Play from 'lucide-react-native/icons/play';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../api/eventActions';
import {useStartRound} from '../../api/rounds';
import type {Schemas} from '../../api/types';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';
import {DetailRow} from '../../components/lists/DetailRow';
import {ActionRows} from '../../components/overlays/ActionSheet';
import {Sheet} from '../../components/overlays/Sheet';
import {showErrorToast} from '../../components/overlays/Toast';
import {useOverlay} from '../../components/overlays/useOverlay';
import {useDevice} from '../../context/services';
import {formatNaira} from '../../utils/money';
import {formatGiftCount} from './roundLabels';

interface FinishedRoundSheetProps {
  event: Schemas['Event'];
  round: Schemas['Round'];
  onClose: () => void;
}

export function FinishedRoundSheet({event, round, onClose}: FinishedRoundSheetProps) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const overlay = useOverlay(onClose);
  const startRound = useStartRound(event.id, round.id);
  const canResume = !round.isRemoved && !round.isActive && isActionAllowed(event, 'spray');
  const figures = {
    gifts: formatGiftCount(round),
    gross: formatNaira(round.totalKobo),
    fees: formatNaira(round.totalKobo - round.netKobo),
    net: formatNaira(round.netKobo),
  };

  function shareFigures() {
    const values = {...figures, title: round.title, eventTitle: event.title};
    sharing.shareText(t('rounds.details.shareMessage', values)).catch(showErrorToast);
  }

  return (
    <Sheet overlay={overlay} title={round.title} caption={figures.gifts}>
      <Card variant="muted" hasRows>
        <DividedRows>
          <DetailRow label={t('rounds.details.gross')} value={figures.gross} />
          <DetailRow label={t('rounds.details.fees')} value={figures.fees} />
          <DetailRow label={t('rounds.details.net')} value={figures.net} />
        </DividedRows>
      </Card>
      <ActionRows
        overlay={overlay}
        actions={[
          canResume && {
            label: t('rounds.resume'),
            icon: Play,
            requiresNetwork: true,
            onPress: () => startRound.mutate(),
          },
          {label: t('rounds.details.share'), icon: Share2, onPress: shareFigures},
        ]}
      />
    </Sheet>
  );
}
