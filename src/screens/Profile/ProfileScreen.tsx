import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDeleteAccount, useProfile} from '../../api/account';
import {useSignOut} from '../../api/signOut';
import {Avatar} from '../../components/graphics/Avatar';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';
import {IconButton} from '../../components/buttons/IconButton';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {Text} from '../../components/text/Text';
import {TextButton} from '../../components/buttons/TextButton';
import {showSuccessToast} from '../../components/overlays/Toast';
import {spacing} from '../../constants/layout';
import {useCheckInSession} from '../../context/CheckInProvider';
import {formatPhone} from '../../utils/text';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {JoinGateCard} from '../Ushers/join/JoinGateCard';
import {ContactRow} from './ContactRow';
import {HelpCard} from './HelpCard';
import {NameSheet} from './NameSheet';
import {PaymentsCard} from './PaymentsCard';

export function ProfileScreen() {
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  const user = useProfile();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [openOverlay, setOpenOverlay] = useState<'name' | 'signOut' | 'delete'>();
  const closeOverlay = () => setOpenOverlay(undefined);
  const queuedScanCount = useCheckInSession().countQueuedScans();
  const scanWarning =
    queuedScanCount > 0 ? `${t('profile.unsentScans', {count: queuedScanCount})}\n\n` : '';

  return (
    <Screen>
      <ScrollContent>
        <Text role="heading" variant="displayLarge">
          {t('profile.title')}
        </Text>
        <Card variant="brand" style={styles.identity}>
          {!isCompact && <Avatar name={user.displayName} size={56} />}
          <Text variant="headingSmall" maxFontSizeMultiplier={1.6} style={styles.name}>
            {user.displayName}
          </Text>
          <IconButton
            icon={Pencil}
            label={t('profile.editName')}
            onPress={() => setOpenOverlay('name')}
          />
        </Card>
        <PaymentsCard />
        <JoinGateCard />
        <SectionHeader title={t('profile.contactsTitle')} />
        <Card hasRows>
          <DividedRows>
            <ContactRow channel="phone" value={user.phone && formatPhone(user.phone)} />
            <ContactRow channel="email" value={user.email} />
          </DividedRows>
        </Card>
        <Text variant="caption" color="textSecondary">
          {t('profile.contactsHint')}
        </Text>
        <SectionHeader title={t('profile.helpTitle')} />
        <HelpCard />
        <Button
          label={t('profile.signOut')}
          icon={LogOut}
          variant="outline"
          isLoading={signOut.isPending}
          onPress={() => setOpenOverlay('signOut')}
        />
        <TextButton
          label={t('profile.deleteAccount')}
          color="error"
          onPress={() => setOpenOverlay('delete')}
        />
      </ScrollContent>
      {openOverlay === 'name' && <NameSheet onClose={closeOverlay} />}
      {openOverlay === 'signOut' && (
        <ConfirmDialog
          title={t('profile.signOutTitle')}
          message={
            scanWarning + t(scanWarning ? 'profile.unsentScansKept' : 'profile.signOutMessage')
          }
          confirmLabel={t('profile.signOut')}
          isDestructive={queuedScanCount > 0}
          onConfirmed={signOut.mutate}
          onClose={closeOverlay}
        />
      )}
      {openOverlay === 'delete' && (
        <ConfirmDialog
          title={t('profile.deleteTitle')}
          message={scanWarning + t('profile.deleteMessage')}
          confirmLabel={t('profile.deleteConfirm')}
          isDestructive
          sendWrite={() =>
            deleteAccount.mutateAsync().then(() => showSuccessToast(t('profile.deleted')))
          }
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  name: {flex: 1},
});
