import {useNavigation} from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRemovePledge, useReplacePledgeLink, useUpdatePledge} from '../../api/pledges';
import type {Schemas} from '../../api/types';
import {ActionSheet} from '../../components/overlays/ActionSheet';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import type {IconComponent} from '../../constants/icons';
import {formatNaira} from '../../utils/money';
import {EditPledgeSheet} from './EditPledgeSheet';
import {RecordPaymentSheet} from './RecordPaymentSheet';

type DialogName = 'writeOff' | 'replaceLink' | 'remove';
export type OverlayName = 'actions' | 'edit' | 'payment' | DialogName;

interface PledgeOverlayProps<Name = OverlayName> {
  name: Name;
  pledge: Schemas['Pledge'];
  onChange: (name: OverlayName | undefined) => void;
}

export function PledgeOverlay({name, pledge, onChange}: PledgeOverlayProps) {
  const closeOverlay = () => onChange(undefined);
  switch (name) {
    case 'actions':
      return <PledgeActionSheet pledge={pledge} onChange={onChange} />;
    case 'edit':
      return <EditPledgeSheet pledge={pledge} onClose={closeOverlay} />;
    case 'payment':
      return <RecordPaymentSheet pledge={pledge} onClose={closeOverlay} />;
    default:
      return <PledgeDialog name={name} pledge={pledge} onChange={onChange} />;
  }
}

function PledgeActionSheet({pledge, onChange}: Omit<PledgeOverlayProps, 'name'>) {
  const {t} = useTranslation();
  const updatePledge = useUpdatePledge(pledge);
  const buildAction = (name: 'edit' | DialogName, icon: IconComponent) => ({
    label: t(`pledges.actions.${name}`),
    icon,
    isDestructive: name === 'remove',
    requiresNetwork: true,
    onPress: () => onChange(name),
  });
  return (
    <ActionSheet
      title={pledge.displayName}
      actions={[
        buildAction('edit', Pencil),
        pledge.status === 'open' && buildAction('writeOff', Eraser),
        pledge.writtenOffKobo > 0 && {
          label: t('pledges.actions.undoWriteOff'),
          icon: Undo2,
          requiresNetwork: true,
          onPress: () => updatePledge.mutate({isWrittenOff: false}),
        },
        buildAction('replaceLink', RotateCw),
        pledge.paidKobo === 0 && buildAction('remove', Trash),
      ]}
      onClose={() => onChange(undefined)}
    />
  );
}

function PledgeDialog({name, pledge, onChange}: PledgeOverlayProps<DialogName>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // The balance is zero while the dialog of a write-off closes.
  const [amount] = useState(formatNaira(pledge.balanceKobo));
  const updatePledge = useUpdatePledge(pledge);
  const writesByName = {
    writeOff: () => updatePledge.mutateAsync({isWrittenOff: true}),
    replaceLink: useReplacePledgeLink(pledge).mutateAsync,
    remove: useRemovePledge(pledge).mutateAsync,
  };
  return (
    <ConfirmDialog
      title={t(`pledges.dialogs.${name}.title`, {amount})}
      message={t(`pledges.dialogs.${name}.message`, {name: pledge.displayName})}
      confirmLabel={t(`pledges.dialogs.${name}.confirm`)}
      isDestructive
      sendWrite={writesByName[name]}
      onConfirmed={name === 'remove' ? navigation.goBack : undefined}
      onClose={() => onChange(undefined)}
    />
  );
}
