import Copy from 'lucide-react-native/icons/copy';
import Laptop from 'lucide-react-native/icons/laptop';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSignTableCardsLink} from '../../../api/sprays';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {ListRow} from '../../../components/lists/ListRow';
import {ActionRows} from '../../../components/overlays/ActionSheet';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {Text} from '../../../components/text/Text';
import {showErrorToast} from '../../../components/overlays/Toast';
import {useDevice} from '../../../context/services';
import {useCopyLink} from '../../../components/buttons/useCopyLink';

interface VenueSectionProps {
  config: Schemas['SprayConfig'];
  eventTitle: string;
}

export function VenueSection({config, eventTitle}: VenueSectionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sharing} = useDevice();
  const signTableCardsLink = useSignTableCardsLink(config.eventId);
  const [isProjectorSheetOpen, setIsProjectorSheetOpen] = useState(false);

  function openTableCards() {
    signTableCardsLink
      .mutateAsync()
      .then(({url}) => sharing.openUrl(url))
      .catch(showErrorToast);
  }

  return (
    <>
      <SectionHeader title={t('spray.setup.venue')} />
      <Card hasRows>
        <DividedRows>
          <ListRow
            leading={<IconBadge icon={PartyPopper} />}
            title={t('spray.setup.board')}
            caption={t('spray.setup.boardHint')}
            hasChevron
            onPress={() => navigation.navigate('Board', {eventId: config.eventId})}
          />
          <ListRow
            leading={<IconBadge icon={Laptop} />}
            title={t('spray.setup.projector')}
            caption={t('spray.setup.projectorHint')}
            hasChevron
            onPress={() => setIsProjectorSheetOpen(true)}
          />
          <ListRow
            leading={<IconBadge icon={Printer} />}
            title={t('spray.setup.tableCards')}
            caption={t('spray.setup.tableCardsHint')}
            hasChevron
            disabled={signTableCardsLink.isPending}
            onPress={openTableCards}
          />
        </DividedRows>
      </Card>
      {isProjectorSheetOpen && (
        <ProjectorSheet
          url={config.bigScreenUrl}
          eventTitle={eventTitle}
          onClose={() => setIsProjectorSheetOpen(false)}
        />
      )}
    </>
  );
}

interface ProjectorSheetProps {
  url: string;
  eventTitle: string;
  onClose: () => void;
}

function ProjectorSheet({url, eventTitle, onClose}: ProjectorSheetProps) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const overlay = useOverlay(onClose);
  const copyLink = useCopyLink(url);
  const shareLink = () =>
    sharing
      .shareText(t('spray.projector.shareMessage', {title: eventTitle, url}))
      .catch(showErrorToast);

  return (
    <Sheet overlay={overlay} title={t('spray.setup.projector')}>
      <Text color="textSecondary">{t('spray.projector.instructions')}</Text>
      <Card variant="muted">
        <Text weight="semibold" selectable>
          {url}
        </Text>
      </Card>
      <ActionRows
        overlay={overlay}
        actions={[
          {label: t('spray.projector.share'), icon: Share2, onPress: shareLink},
          {label: t('spray.projector.copy'), icon: Copy, onPress: copyLink},
        ]}
      />
    </Sheet>
  );
}
