import {useTranslation} from 'react-i18next';
import type {PanelProps} from '../panelProps';
import {ResultPanel} from '../result/ResultPanel';
import {ToolPanel} from '../ToolPanel';
import {OrderResultDetails} from './OrderResultDetails';
import {describeOrderResult, formatLastSync} from './orderText';
import type {Collecting} from './useCollecting';

interface OrderPanelProps extends PanelProps {
  collecting: Collecting;
  /** Whether the orders can have changed since their last download. */
  isStale: boolean;
}

export function OrderPanel(props: OrderPanelProps) {
  const {t} = useTranslation();
  const {checkIns, collecting, isStale} = props;
  const {result} = collecting;
  const {checkpoint} = collecting.processor;
  const {syncedAt} = checkIns.orders.cursor;
  const lastSync = isStale ? formatLastSync(syncedAt) : undefined;

  if (!result) {
    const downloadStatus = syncedAt ? undefined : t('scanner.orders.downloading');
    return <ToolPanel {...props} checkpoint={checkpoint} note={lastSync ?? downloadStatus} />;
  }
  return (
    <ResultPanel
      key={collecting.resultCount}
      {...props}
      checkpoint={checkpoint}
      kind={result.kind}
      text={describeOrderResult(result, lastSync)}
      onDismiss={collecting.clearResult}>
      <OrderResultDetails {...props} result={result} />
    </ResultPanel>
  );
}
