import {useState} from 'react';
import {DetailRow} from '../../../components/lists/DetailRow';
import {DateTimeSheet} from '../../../components/overlays/DateTimeSheet';
import type {IconComponent} from '../../../constants/icons';
import {formatDateTime} from '../../../utils/dates';

interface DateTimeRowProps {
  icon: IconComponent;
  label: string;
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

export function DateTimeRow({value, onChange, ...rowProps}: DateTimeRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DetailRow {...rowProps} value={formatDateTime(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimeSheet
          title={rowProps.label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
