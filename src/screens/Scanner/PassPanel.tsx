import {useTranslation} from 'react-i18next';
import type {PanelProps} from './panelProps';
import {ResultDetails} from './result/ResultDetails';
import {ResultPanel} from './result/ResultPanel';
import {describeResult} from './result/resultText';
import {ToolPanel} from './ToolPanel';
import type {Scanning} from './useScanning';

export function PassPanel({scanning, ...props}: PanelProps & {scanning: Scanning}) {
  const {t} = useTranslation();
  const {checkpoint, result, purchases} = scanning;
  if (!result) {
    return <ToolPanel {...props} checkpoint={checkpoint} />;
  }
  const {isAsoEbi} = props.checkIns.orders.cursor;
  const purchaseNote = t(isAsoEbi ? 'scanner.orders.isAsoEbiBuyer' : 'scanner.orders.isBuyer');
  return (
    <ResultPanel
      key={scanning.resultCount}
      {...props}
      checkpoint={checkpoint}
      kind={result.kind}
      text={describeResult(result, checkpoint, purchases.length > 0 ? purchaseNote : undefined)}
      onDismiss={scanning.clearResult}>
      <ResultDetails {...props} result={result} scanning={scanning} />
    </ResultPanel>
  );
}
