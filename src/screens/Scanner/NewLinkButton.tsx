import RadioTower from 'lucide-react-native/icons/radio-tower';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {Button} from '../../components/buttons/Button';
import {screenPadding, spacing} from '../../constants/layout';
import type {GateLink} from '../../sync/lan/GateLink';

/** Offers to replace the LAN server while it is unreachable. */
export function NewLinkButton({link, onStarted}: {link: GateLink; onStarted: () => void}) {
  const {t} = useTranslation();
  const {isServerUnreachable} = useStore(link.store);

  function startLink() {
    link.startServer();
    onStarted();
  }

  if (!isServerUnreachable) {
    return null;
  }
  return (
    <Button
      label={t('scanner.link.startNew')}
      icon={RadioTower}
      size="small"
      onPress={startLink}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'center', marginHorizontal: screenPadding, marginBottom: spacing.sm},
});
