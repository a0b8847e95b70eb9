import type {SubEventSummary} from '../../../../api/subEvents';
import type {Schemas} from '../../../../api/types';
import {OptionList} from '../../../../components/inputs/OptionList';
import {Sheet} from '../../../../components/overlays/Sheet';
import {useOverlay} from '../../../../components/overlays/useOverlay';
import {Text} from '../../../../components/text/Text';
import {
  findTargetCaption,
  getTargetKey,
  getTargetLabel,
  listTargets,
  type ColumnTarget,
} from './columnTargets';

interface FieldSheetProps {
  column: Schemas['ImportColumn'];
  subEvents: SubEventSummary[];
  onChange: (target: ColumnTarget) => void;
  onClose: () => void;
}

export function FieldSheet({column, subEvents, onChange, onClose}: FieldSheetProps) {
  const overlay = useOverlay(onClose);
  const targets = listTargets(subEvents);
  const options = targets.map(target => ({
    value: getTargetKey(target),
    label: getTargetLabel(target, subEvents),
    caption: findTargetCaption(target),
  }));

  function chooseTarget(key: string) {
    onChange(targets.find(target => getTargetKey(target) === key) ?? column);
    overlay.close();
  }

  return (
    <Sheet overlay={overlay} title={column.label}>
      <Text color="textSecondary" numberOfLines={3}>
        {column.samples.join(', ')}
      </Text>
      <OptionList options={options} value={getTargetKey(column)} onChange={chooseTarget} />
    </Sheet>
  );
}
