import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../../components/graphics/Avatar';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import type {ScannerCheckpoint} from '../../../db/checkpoint';
import type {ScannerGuest} from '../../../db/scan';
import {formatGuestDetails} from '../guestText';
import {useIsSmallScreen} from '../useIsSmallScreen';

interface GuestSummaryProps {
  guest?: ScannerGuest;
  checkpoint: ScannerCheckpoint;
  note: string;
  isWarning?: boolean;
  action?: ReactNode;
}

export function GuestSummary({guest, checkpoint, note, isWarning, action}: GuestSummaryProps) {
  const {t} = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  return (
    <View style={styles.row}>
      {guest && !isSmallScreen && (
        <View style={styles.avatar}>
          <Avatar name={guest.name} size={56} />
        </View>
      )}
      <View style={styles.texts}>
        <Text
          variant={isSmallScreen ? 'title' : 'headingSmall'}
          color="textOnDark"
          numberOfLines={isSmallScreen ? 2 : 3}>
          {guest?.name ?? t('scanner.unlistedGuest')}
        </Text>
        {guest && (
          <Text variant="bodyLarge" color="textOnDark">
            {formatGuestDetails(guest, checkpoint)}
          </Text>
        )}
        <Text color={isWarning ? 'warningStrong' : 'textOnDarkSecondary'}>{note}</Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  // As wide as the band's seal, so the texts of both line up.
  avatar: {padding: 10},
  texts: {flex: 1},
});
