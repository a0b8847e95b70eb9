import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Wifi from 'lucide-react-native/icons/wifi';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {DividedRows} from '../../../components/layout/Divider';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {ListRow} from '../../../components/lists/ListRow';
import {Notice} from '../../../components/indicators/Notice';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {Text} from '../../../components/text/Text';
import {TextButton} from '../../../components/buttons/TextButton';
import type {GateLink} from '../../../sync/lan/GateLink';
import {useLinkStatusText} from '../useGateLink';
import {JoinForm, ServerCode} from './LinkAddress';

const setupSteps = [
  {name: 'hotspot', icon: Wifi},
  {name: 'start', icon: QrCodeIcon},
  {name: 'scan', icon: ScanLine},
] as const;

export function LinkSheet({link, onClose}: {link: GateLink; onClose: () => void}) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const {settings, gateCount} = useStore(link.store);
  const statusText = useLinkStatusText(link);
  const [isEnteringAddress, setIsEnteringAddress] = useState(false);
  const role = settings?.role ?? (isEnteringAddress ? 'client' : undefined);

  function stopLinking() {
    link.stopLinking();
    setIsEnteringAddress(false);
  }

  const setupButtons = !role && (
    <>
      <Button
        label={t('scanner.link.start')}
        icon={RadioTower}
        onPress={() => link.startServer()}
      />
      <TextButton
        label={t('scanner.link.enterAddress')}
        onPress={() => setIsEnteringAddress(true)}
      />
    </>
  );
  const linkedButtons = (
    <ButtonRow>
      <Button label={t('scanner.link.stop')} variant="danger" onPress={stopLinking} />
      <Button label={t('common.done')} onPress={() => overlay.close()} />
    </ButtonRow>
  );

  return (
    <Sheet
      overlay={overlay}
      title={t('scanner.link.title')}
      footer={settings ? linkedButtons : setupButtons}>
      {statusText ? (
        <Notice tone={gateCount > 1 ? 'success' : 'brand'} icon={RadioTower} title={statusText} />
      ) : null}
      {!role && <SetupSteps />}
      {settings?.role === 'server' && (
        <ServerCode link={link} port={settings.port} correctedHost={settings.correctedHost} />
      )}
      {role === 'client' && (
        <JoinForm
          link={link}
          joinedHost={settings?.role === 'client' ? settings.address.host : undefined}
        />
      )}
    </Sheet>
  );
}

function SetupSteps() {
  const {t} = useTranslation();
  return (
    <>
      <Text color="textSecondary">{t('scanner.link.intro')}</Text>
      <DividedRows>
        {setupSteps.map(({name, icon}) => (
          <ListRow
            key={name}
            title={t(`scanner.link.steps.${name}`)}
            caption={t(`scanner.link.steps.${name}Detail`)}
            leading={<IconBadge icon={icon} />}
          />
        ))}
      </DividedRows>
    </>
  );
}
