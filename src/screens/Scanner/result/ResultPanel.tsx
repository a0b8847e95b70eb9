import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import type {SelectableCheckpoint} from '../../../db/checkpoint';
import {BottomPanel} from '../BottomPanel';
import type {PanelProps} from '../panelProps';
import {useIsSmallScreen} from '../useIsSmallScreen';
import {StatusBand, type StatusBandProps} from './StatusBand';

interface ResultPanelProps extends PanelProps, StatusBandProps {
  checkpoint: SelectableCheckpoint;
  onDismiss: () => void;
  children: ReactNode;
}

export function ResultPanel({
  checkpoint,
  kind,
  text,
  hasCamera,
  onOpen,
  onDismiss,
  children,
}: ResultPanelProps) {
  const {t} = useTranslation();
  const hasIcons = !useIsSmallScreen();
  return (
    <BottomPanel band={<StatusBand kind={kind} text={text} />}>
      {children}
      <ButtonRow>
        <Button
          label={t('scanner.searchName', {context: checkpoint.kind})}
          icon={hasIcons ? Search : undefined}
          variant="onDark"
          onPress={() => onOpen({name: 'search'})}
        />
        <Button
          label={hasCamera ? t('scanner.scanNext') : t('common.done')}
          icon={hasIcons && hasCamera ? ScanLine : undefined}
          onPress={onDismiss}
        />
      </ButtonRow>
    </BottomPanel>
  );
}
