import type {GuestSegment} from '../../../api/guests';
import type {Schemas} from '../../../api/types';

export interface MessageValues {
  message: string;
  audience: Schemas['AnnouncementAudience'];
  segment: GuestSegment;
  channel: Schemas['AnnouncementChannel'];
  /** Empty to send now. It is kept, and not sent, while the channel is WhatsApp. */
  sendAt: string;
}

export function convertToInput({
  segment,
  sendAt,
  ...values
}: MessageValues): Schemas['AnnouncementInput'] {
  return {
    ...values,
    groupName: segment.groupName,
    tableLabel: segment.tableLabel,
    subEventId: segment.subEventId,
    sendAt: sendAt && values.channel !== 'whatsapp' ? sendAt : undefined,
  };
}
