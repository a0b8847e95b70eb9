import {View} from 'react-native';
import type {IconComponent} from '../../constants/icons';
import {DividedRows} from '../layout/Divider';
import {IconBadge} from '../graphics/IconBadge';
import {ListRow} from '../lists/ListRow';
import {SelectionMark} from './SelectionMark';

interface OptionListProps<Value> {
  options: {value: Value; label: string; caption?: string; icon?: IconComponent}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among rows. */
export function OptionList<Value extends string>({
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  return (
    <View role="radiogroup">
      <DividedRows>
        {options.map(option => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            caption={option.caption}
            leading={option.icon && <IconBadge icon={option.icon} size={36} />}
            trailing={<SelectionMark isSelected={option.value === value} />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </DividedRows>
    </View>
  );
}
