import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {Text} from '../../../components/text/Text';
import type {GuestScan, Scan} from '../../../db/scan';
import type {ScannedOrder} from '../../../sync/collectionResult';
import {getFirstName} from '../../../utils/text';
import type {PanelProps} from '../panelProps';
import {Advice, FailureAdvice} from '../result/Advice';
import type {ShownOrderResult} from '../result/resultAppearance';
import {SwitchCheckpointButton, UndoAllButton, UndoButton} from '../result/ResultButtons';
import {BuyerRow} from './BuyerRow';
import {OrderLines} from './OrderLines';
import {formatBuyerName, formatOrderDetails} from './orderText';
import type {Collecting} from './useCollecting';

interface DetailsProps<Result> extends PanelProps {
  result: Result;
  collecting: Collecting;
  isStale: boolean;
}

export function OrderResultDetails({result, ...props}: DetailsProps<ShownOrderResult>) {
  const {t} = useTranslation();
  switch (result.kind) {
    case 'handed_over':
      return <HandedOverDetails {...props} result={result} />;
    case 'collectable':
      return <CollectableDetails {...props} result={result} />;
    case 'collected':
      return <CollectedDetails {...props} result={result} />;
    case 'owing':
    case 'unlisted':
      return <UnpaidDetails {...props} result={result} />;
    case 'cancelled':
    case 'replaced':
      return <Refusal result={result} advice={t(`scanner.orders.${result.kind}Advice`)} />;
    case 'gate_pass':
      return (
        <>
          <Advice
            title={t('scanner.orders.gatePassTitle')}
            message={t('scanner.orders.invalidAdvice')}
          />
          <SwitchCheckpointButton
            {...props}
            checkpoint={props.checkIns.selection.getCurrentEntry()}
          />
        </>
      );
    case 'closed':
    case 'invalid':
      return (
        <Advice
          title={t(`scanner.orders.${result.kind}Title`)}
          message={t(`scanner.orders.${result.kind}Advice`)}
        />
      );
    case 'not_saved':
    case 'foreign_link':
      return <FailureAdvice kind={result.kind} />;
  }
}

function HandedOverDetails(props: DetailsProps<ScannedOrder & {scan: Scan}>) {
  const {t} = useTranslation();
  const {result, collecting, isOffline} = props;
  const note = isOffline ? t('scanner.orders.savedOffline') : t('scanner.orders.saved');
  return (
    <>
      <BuyerRow
        name={formatBuyerName(result.order)}
        caption={collecting.isRepeated ? t('scanner.orders.repeated') : note}
        isWarning={collecting.isRepeated}
        action={<UndoButton onPress={() => collecting.undoScan(result.scan)} />}
      />
      <Lines {...props} />
    </>
  );
}

function CollectableDetails(props: DetailsProps<ScannedOrder>) {
  const {t} = useTranslation();
  const {result, collecting} = props;
  return (
    <>
      <BuyerRow name={formatBuyerName(result.order)} />
      <Lines {...props} />
      <Button
        label={t('scanner.orders.handOver')}
        variant="outline"
        onPress={() => collecting.collectOrder(result.orderId)}
      />
    </>
  );
}

function CollectedDetails(props: DetailsProps<ScannedOrder & {firstScan: GuestScan}>) {
  const {t} = useTranslation();
  const {orderId, order, firstScan} = props.result;
  const {checkpoint} = props.collecting.processor;
  return (
    <>
      <BuyerRow
        name={formatBuyerName(order)}
        caption={
          firstScan.checkerName &&
          t('scanner.orders.handedOverBy', {name: getFirstName(firstScan.checkerName)})
        }
        action={<UndoAllButton {...props} checkpoint={checkpoint} scannedId={orderId} />}
      />
      <Lines {...props} />
    </>
  );
}

function UnpaidDetails({result, isStale, permissions, onOpen}: DetailsProps<ScannedOrder>) {
  const {t} = useTranslation();
  const {orderId, order} = result;
  const subject = order ? 'owing' : 'unlisted';
  // A checker overrules the list only when it can be out of date.
  const canWaivePayment = isStale || permissions.includes('manage_orders');
  return (
    <>
      <Refusal
        result={result}
        advice={t(`scanner.orders.${subject}${isStale ? 'StaleAdvice' : 'Advice'}`)}
      />
      {canWaivePayment && (
        <Button
          label={t('scanner.orders.handOverAnyway')}
          variant="onDark"
          onPress={() => onOpen({name: 'confirmUnpaid', orderId})}
        />
      )}
    </>
  );
}

function Refusal({result, advice}: {result: ScannedOrder; advice: string}) {
  const {order} = result;
  return (
    <>
      {order && <BuyerRow name={formatBuyerName(order)} caption={formatOrderDetails(order)} />}
      <Text color="textOnDark">{advice}</Text>
    </>
  );
}

function Lines({checkIns, result}: DetailsProps<ScannedOrder>) {
  const {order} = result;
  return (
    order && <OrderLines checkIns={checkIns} order={order} caption={formatOrderDetails(order)} />
  );
}
