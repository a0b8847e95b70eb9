import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {useHelpLinks} from '../../api/account';
import {showErrorToast} from '../../components/overlays/Toast';
import {useDevice} from '../../context/services';

const linkIcons = {supportUrl: LifeBuoy, termsUrl: FileText, privacyUrl: Lock};

/** Returns an action for each of `linkNames` that the server has configured. */
export function useHelpActions(linkNames: (keyof typeof linkIcons)[]) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const links = useHelpLinks().data;
  return linkNames.flatMap(name => {
    const url = links?.[name];
    return url
      ? [
          {
            label: t(`profile.links.${name}`),
            icon: linkIcons[name],
            onPress: () => sharing.openUrl(url).catch(showErrorToast),
          },
        ]
      : [];
  });
}
