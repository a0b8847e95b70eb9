import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {OptionList} from '../../../components/inputs/OptionList';
import {Stepper} from '../../../components/inputs/Stepper';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {formatNaira} from '../../../utils/money';
import {formatItemName, formatUnits, summarizeLines} from '../orderLabels';

type Selection = Schemas['ShopRefundInput'];

const wholeOrder = 'wholeOrder';

interface RefundSelectorProps {
  order: Schemas['ShopOrder'];
  selection: Selection;
  onChange: (selection: Selection) => void;
}

export function RefundSelector({order, selection, onChange}: RefundSelectorProps) {
  const {t} = useTranslation();
  const lines = order.lines.filter(line => line.quantity > 0);
  const selectedLine = lines.find(line => line.variantId === selection.variantId);
  const unitCount = lines.reduce((sum, line) => sum + line.quantity, 0);
  const lineOptions = lines.map(line => ({
    value: line.variantId,
    label: formatItemName(line.productName, line.variantName),
    caption: formatUnits(line.quantity, formatNaira(line.unitPriceKobo)),
  }));
  return (
    <>
      <OptionList
        options={[
          {
            value: wholeOrder,
            label: t('shop.refund.wholeOrder'),
            caption: formatNaira(order.totalKobo),
          },
          ...(unitCount > 1 ? lineOptions : []),
        ]}
        value={selection.variantId ?? wholeOrder}
        onChange={value => onChange(value === wholeOrder ? {} : {variantId: value, quantity: 1})}
      />
      {selectedLine && selectedLine.quantity > 1 && (
        <Card variant="muted" hasRows>
          <ListRow
            title={t('shop.refund.quantity')}
            action={
              <Stepper
                label={t('shop.refund.quantityLabel')}
                value={selection.quantity ?? selectedLine.quantity}
                min={1}
                max={selectedLine.quantity}
                onChange={quantity => onChange({...selection, quantity})}
              />
            }
          />
        </Card>
      )}
    </>
  );
}

export function describeSelection({lines}: Schemas['ShopOrder'], selection: Selection): string {
  const selectedLine = lines.find(line => line.variantId === selection.variantId);
  return summarizeLines(selectedLine ? [{...selectedLine, ...selection}] : lines, '\n');
}
