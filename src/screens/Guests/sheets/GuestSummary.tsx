import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {DetailRow} from '../../../components/lists/DetailRow';
import {DividedRows} from '../../../components/layout/Divider';
import {ErrorNotice} from '../../../components/indicators/Notice';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {formatDate, formatRecentTime} from '../../../utils/dates';
import {formatPhone} from '../../../utils/text';
import {describeInvitation, getGuestChip, isAwaitingReply} from '../guestLabels';

export function GuestSummary({guest}: {guest: Schemas['Guest']}) {
  const {t} = useTranslation();
  const {partySize, maxPartySize, checkedInAt, admittedCount} = guest;
  const needsLink = guest.rsvp !== 'declined' && !checkedInAt;
  const party = guest.rsvp === 'accepted' ? 'partyOf' : 'partyLimit';
  const rows = [
    {label: t('common.contact.phone'), value: formatPhone(guest.phone ?? '')},
    {label: t('common.contact.email'), value: guest.email},
    {
      label: t('guests.form.partySize'),
      value: maxPartySize === 1 ? '1' : t(`guests.details.${party}`, {partySize, maxPartySize}),
    },
    {label: t('guests.details.ticket'), value: guest.ticketTierName},
    {label: t('guests.form.group'), value: guest.groupName},
    {label: t('guests.form.table'), value: guest.tableLabel},
    {label: t('guests.form.note'), value: guest.note},
  ].filter(row => row.value);

  function describeProgress() {
    if (checkedInAt) {
      return t('guests.details.admitted', {time: formatRecentTime(checkedInAt), admittedCount});
    }
    if (
      isAwaitingReply(guest) ||
      guest.inviteStatus === 'queued' ||
      guest.inviteStatus === 'sent'
    ) {
      return describeInvitation(guest);
    }
    return guest.repliedAt ? t('guests.replied', {date: formatDate(guest.repliedAt)}) : '';
  }

  return (
    <>
      <View style={styles.status}>
        <StatusChip {...getGuestChip(guest)} />
        <Text color="textSecondary">{describeProgress()}</Text>
      </View>
      {needsLink && <ErrorNotice message={guest.inviteError} />}
      <Card variant="muted" hasRows>
        <DividedRows>
          {rows.map(row => (
            <DetailRow key={row.label} {...row} />
          ))}
        </DividedRows>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
});
