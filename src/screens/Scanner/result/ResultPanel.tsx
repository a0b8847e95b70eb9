import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {BottomPanel} from '../BottomPanel';
import {useIsSmallScreen} from '../useIsSmallScreen';
import {ResultDetails, type ResultDetailsProps} from './ResultDetails';
import {StatusBand} from './StatusBand';

interface ResultPanelProps extends ResultDetailsProps {
  hasCamera: boolean;
  onSearch: () => void;
}

export function ResultPanel({hasCamera, onSearch, ...props}: ResultPanelProps) {
  const {t} = useTranslation();
  const hasIcons = !useIsSmallScreen();
  return (
    <BottomPanel band={<StatusBand result={props.result} checkpoint={props.scanning.checkpoint} />}>
      <ResultDetails {...props} />
      <ButtonRow>
        <Button
          label={t('scanner.searchName')}
          icon={hasIcons ? Search : undefined}
          variant="onDark"
          onPress={onSearch}
        />
        <Button
          label={hasCamera ? t('scanner.scanNext') : t('common.done')}
          icon={hasIcons && hasCamera ? ScanLine : undefined}
          onPress={props.scanning.clearResult}
        />
      </ButtonRow>
    </BottomPanel>
  );
}
