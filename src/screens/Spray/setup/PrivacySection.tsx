import Crown from 'lucide-react-native/icons/crown';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Laptop from 'lucide-react-native/icons/laptop';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useReplaceSprayLink} from '../../../api/sprays';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {ListRow} from '../../../components/lists/ListRow';
import {ActionSheet} from '../../../components/overlays/ActionSheet';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {HiddenNamesRow} from '../../Board/HiddenNamesRow';
import {SettingToggle} from './SettingToggle';

const settings = [
  {setting: 'hideAmounts', icon: EyeOff},
  {setting: 'hideLeaderboard', icon: Crown},
] as const;

const links = [
  {link: 'spray', icon: QrCode},
  {link: 'big_screen', icon: Laptop},
] as const;

export function PrivacySection({config}: {config: Schemas['SprayConfig']}) {
  const {t} = useTranslation();
  const replaceLink = useReplaceSprayLink(config.eventId);
  const [isChoosingLink, setIsChoosingLink] = useState(false);
  const [linkToReplace, setLinkToReplace] = useState<Schemas['SprayLink']>();
  const linkNames = {
    spray: t('spray.replace.spray.name', {context: config.giftStyle}),
    big_screen: t('spray.replace.big_screen.name'),
  };

  return (
    <>
      <SectionHeader title={t('spray.setup.privacy')} />
      <Card hasRows>
        <DividedRows>
          {settings.map(({setting, icon}) => (
            <ListRow
              key={setting}
              leading={<IconBadge icon={icon} />}
              title={t(`spray.setup.${setting}`)}
              caption={t(`spray.setup.${setting}Hint`)}
              action={
                <SettingToggle
                  config={config}
                  setting={setting}
                  label={t(`spray.setup.${setting}`)}
                />
              }
            />
          ))}
          <ListRow
            leading={<IconBadge icon={RefreshCw} />}
            title={t('spray.setup.replaceLinks')}
            caption={t('spray.setup.replaceLinksHint')}
            hasChevron
            onPress={() => setIsChoosingLink(true)}
          />
        </DividedRows>
      </Card>
      <HiddenNamesRow eventId={config.eventId} />
      {isChoosingLink && (
        <ActionSheet
          title={t('spray.setup.replaceLinks')}
          actions={links.map(({link, icon}) => ({
            label: t('spray.replace.action', {name: linkNames[link]}),
            caption: t(`spray.replace.${link}.hint`),
            icon,
            requiresNetwork: true,
            onPress: () => setLinkToReplace(link),
          }))}
          onClose={() => setIsChoosingLink(false)}
        />
      )}
      {linkToReplace !== undefined && (
        <ConfirmDialog
          title={t('spray.replace.title', {name: linkNames[linkToReplace]})}
          message={t(`spray.replace.${linkToReplace}.message`)}
          confirmLabel={t('spray.replace.confirm')}
          isDestructive
          sendWrite={() => replaceLink.mutateAsync(linkToReplace)}
          onConfirmed={() => showSuccessToast(t('spray.replace.done'))}
          onClose={() => setLinkToReplace(undefined)}
        />
      )}
    </>
  );
}
