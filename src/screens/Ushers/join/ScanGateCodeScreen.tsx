import {useIsFocused} from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsAppActive} from '../../../api/connectivity';
import {Button} from '../../../components/buttons/Button';
import {ErrorNotice} from '../../../components/indicators/Notice';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {useDevice} from '../../../context/services';
import {findGateToken} from '../../../navigation/links';
import type {ScreenProps} from '../../../navigation/types';
import {BottomPanel} from '../../Scanner/BottomPanel';
import {CameraBackdrop} from '../../Scanner/CameraBackdrop';
import {CameraNotice} from '../../Scanner/CameraNotice';
import {useCameraAccess} from '../../Scanner/useCameraAccess';
import {Viewfinder} from '../../Scanner/Viewfinder';
import {GateLinkSheet} from './GateLinkSheet';

export function ScanGateCodeScreen({navigation}: ScreenProps<'ScanGateCode'>) {
  const {t} = useTranslation();
  const {CodeScanner} = useDevice();
  const {status, requestAccess, reportUnavailable} = useCameraAccess();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [hasReadWrongCode, setHasReadWrongCode] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasNoCamera = status === 'denied' || status === 'unavailable';
  const openCode = (token: string) => navigation.replace('JoinGate', {token});

  function readCode(code: string) {
    const token = findGateToken(code);
    setHasReadWrongCode(!token);
    // The camera reports the code on every frame, also while this screen is being replaced.
    if (token && navigation.isFocused()) {
      openCode(token);
    }
  }

  const cameraView = status === 'granted' && (
    <CodeScanner
      isActive={isFocused && isAppActive && !isSheetOpen}
      isTorchOn={false}
      onCodeRead={readCode}
      onUnavailable={reportUnavailable}
    />
  );
  return (
    <Screen
      darkBackground={colors.surfaceDark}
      backdrop={<CameraBackdrop>{cameraView}</CameraBackdrop>}
      header={<Header title={t('ushers.scan.title')} isOnDark />}>
      {hasNoCamera ? (
        <CameraNotice status={status} message={t('ushers.scan.noCamera')} onRetry={requestAccess} />
      ) : (
        <Viewfinder color="textOnDark" />
      )}
      <BottomPanel>
        {hasReadWrongCode && <ErrorNotice message={t('ushers.scan.wrongCode')} />}
        {!hasReadWrongCode && !hasNoCamera && (
          <Text variant="bodyLarge" color="textOnDark" align="center">
            {t('ushers.scan.hint')}
          </Text>
        )}
        <Button
          label={t('ushers.scan.enterLink')}
          icon={Link}
          variant={hasNoCamera ? 'primary' : 'onDark'}
          onPress={() => setIsSheetOpen(true)}
        />
      </BottomPanel>
      {isSheetOpen && <GateLinkSheet onEntered={openCode} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
