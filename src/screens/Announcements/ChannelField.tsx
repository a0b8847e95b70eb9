import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';

const channels = ['sms', 'email'] as const;

/** The choice between SMS and email, bound to the `channel` of the enclosing form. */
export function ChannelField() {
  const {t} = useTranslation();
  const {field} = useController<{channel: Schemas['MessageChannel']}>({name: 'channel'});
  return (
    <SegmentedControl
      options={channels.map(value => ({value, label: t(`announcements.channels.${value}`)}))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
