import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';

const channels = ['sms', 'whatsapp', 'email'] as const;

/** The choice of SMS, WhatsApp or email, bound to the `channel` of the enclosing form. */
export function ChannelField() {
  const {t} = useTranslation();
  const {field} = useController<{channel: Schemas['AnnouncementChannel']}>({name: 'channel'});
  return (
    <SegmentedControl
      options={channels.map(value => ({value, label: t(`messages.channels.${value}`)}))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
