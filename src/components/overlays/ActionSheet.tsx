import {useIsOnline} from '../../api/connectivity';
import type {IconComponent} from '../../constants/icons';
import {DividedRows} from '../layout/Divider';
import {IconBadge} from '../graphics/IconBadge';
import {ListRow} from '../lists/ListRow';
import {Sheet} from './Sheet';
import {useOverlay, type Overlay} from './useOverlay';

export interface SheetAction {
  label: string;
  caption?: string;
  icon: IconComponent;
  /** Runs after the sheet has closed. */
  onPress: () => void;
  isDestructive?: boolean;
  requiresNetwork?: boolean;
}

interface ActionSheetProps {
  title: string;
  /** A false entry is left out. */
  actions: (SheetAction | false)[];
  onClose: () => void;
}

export function ActionSheet({title, actions, onClose}: ActionSheetProps) {
  const overlay = useOverlay(onClose);
  return (
    <Sheet overlay={overlay} title={title}>
      <ActionRows overlay={overlay} actions={actions} />
    </Sheet>
  );
}

/** The rows of an ActionSheet, for a Sheet that also has other content. */
export function ActionRows({
  overlay,
  actions,
}: {
  overlay: Overlay;
  actions: ActionSheetProps['actions'];
}) {
  const isOnline = useIsOnline();
  return (
    <DividedRows>
      {actions
        .filter(action => action !== false)
        .map(action => {
          const isDisabled = action.requiresNetwork && !isOnline;
          const tone = action.isDestructive ? 'error' : 'brand';
          const titleColor = action.isDestructive ? 'error' : 'textPrimary';
          return (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={isDisabled ? 'textSecondary' : titleColor}
              caption={action.caption}
              leading={<IconBadge icon={action.icon} tone={isDisabled ? 'neutral' : tone} />}
              disabled={isDisabled}
              onPress={() => overlay.close(action.onPress)}
            />
          );
        })}
    </DividedRows>
  );
}
