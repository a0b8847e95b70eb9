import History from 'lucide-react-native/icons/history';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Search from 'lucide-react-native/icons/search';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/buttons/Button';
import {useButtonAppearance} from '../../components/buttons/buttonAppearance';
import {Icon} from '../../components/graphics/Icon';
import type {IconButtonProps} from '../../components/buttons/IconButton';
import {Text} from '../../components/text/Text';
import {Touchable} from '../../components/buttons/Touchable';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import type {SelectableCheckpoint} from '../../db/checkpoint';
import {BottomPanel} from './BottomPanel';
import type {PanelProps} from './panelProps';

interface ToolPanelProps extends PanelProps {
  checkpoint: SelectableCheckpoint;
  note?: string;
}

/** The panel while no result is shown. */
export function ToolPanel({checkpoint, note, permissions, hasCamera, onOpen}: ToolPanelProps) {
  const {t} = useTranslation();
  const context = checkpoint.kind;
  // A walk-in has no group or tier.
  const canAddWalkIn =
    permissions.includes('manage_guests') &&
    checkpoint.kind !== 'order_collection' &&
    checkpoint.isForEveryone;
  return (
    <BottomPanel>
      {hasCamera && (
        <Text variant="title" color="textOnDark" align="center" style={styles.hint}>
          {t('scanner.ready', {context})}
        </Text>
      )}
      {note ? (
        <Text color="textOnDarkSecondary" align="center">
          {note}
        </Text>
      ) : null}
      <View style={styles.tools}>
        <Tool
          icon={History}
          label={t('scanner.recent.title')}
          onPress={() => onOpen({name: 'recent'})}
        />
        <Tool
          icon={RadioTower}
          label={t('scanner.link.title')}
          onPress={() => onOpen({name: 'link'})}
        />
        {canAddWalkIn && (
          <Tool
            icon={UserRoundPlus}
            label={t('scanner.walkIn.title')}
            requiresNetwork
            onPress={() => onOpen({name: 'walkIn'})}
          />
        )}
      </View>
      <Button
        label={t('scanner.searchName', {context})}
        icon={Search}
        variant={hasCamera ? 'onDark' : 'primary'}
        onPress={() => onOpen({name: 'search'})}
      />
    </BottomPanel>
  );
}

function Tool({icon, label, onPress, requiresNetwork}: IconButtonProps) {
  const {isPressDisabled, foreground} = useButtonAppearance('onDark', {requiresNetwork});
  return (
    <Touchable disabled={isPressDisabled} onPress={onPress} style={styles.tool}>
      <Icon icon={icon} color={isPressDisabled ? foreground : 'accent'} />
      <Text variant="caption" weight="semibold" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: {paddingVertical: spacing.xs},
  tools: {flexDirection: 'row', gap: spacing.sm},
  tool: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceOnDark,
  },
});
