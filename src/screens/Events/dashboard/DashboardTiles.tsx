import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StatTile, TileGrid} from '../../../components/indicators/StatTile';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {ActionSheet} from '../../../components/overlays/ActionSheet';
import {spacing} from '../../../constants/layout';
import {CompactTile, CompactTileGrid} from './CompactTile';
import {useOpenDestination} from './destination';
import {applyGiftStyle, type DashboardFeature} from './features';
import {isSetupPhase, type PartialDashboardState} from './phase';

interface DashboardTilesProps {
  state: PartialDashboardState;
  features: DashboardFeature[];
}

/** A StatTile for each of `features` that has data, followed by compact tiles for the others. */
export function DashboardTiles({state, features}: DashboardTilesProps) {
  const {t} = useTranslation();
  const {event, phase, dashboard} = state;
  const openDestination = useOpenDestination(event.id);
  const tiles = features.map(feature => ({
    ...applyGiftStyle(feature, dashboard?.giftStyle),
    figure: dashboard && feature.findFigure?.({event, phase, dashboard}),
  }));
  const unusedFeatures = tiles.filter(tile => !tile.figure);

  return (
    <>
      {unusedFeatures.length < tiles.length && (
        <TileGrid>
          {tiles.map(
            ({name, icon, tone, destination, figure}) =>
              figure && (
                <StatTile
                  key={name}
                  icon={icon}
                  tone={tone}
                  label={t(`dashboard.features.${name}`)}
                  {...figure}
                  onPress={() => openDestination(destination)}
                />
              ),
          )}
        </TileGrid>
      )}
      {unusedFeatures.length > 0 && <UnusedFeatures state={state} features={unusedFeatures} />}
    </>
  );
}

function UnusedFeatures({state: {event, phase}, features}: DashboardTilesProps) {
  const {t} = useTranslation();
  const openDestination = useOpenDestination(event.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSetup = isSetupPhase(phase);
  const actions = features.map(({name, icon, destination, moreToolsHint}) => ({
    icon,
    label: t(`dashboard.features.${name}`),
    caption: moreToolsHint && t(`dashboard.moreTools.hints.${moreToolsHint}`),
    isInSheet: isSetup && moreToolsHint !== undefined,
    onPress: () => openDestination(destination),
  }));
  const sheetActions = actions.filter(action => action.isInSheet);
  const moreToolsTitle = t('dashboard.moreTools.title');

  return (
    <View style={styles.section}>
      <SectionHeader title={isSetup ? t('dashboard.addToEvent') : moreToolsTitle} />
      <CompactTileGrid>
        {actions
          .filter(action => !action.isInSheet)
          .map(action => (
            <CompactTile key={action.label} {...action} />
          ))}
        {sheetActions.length > 0 && (
          <CompactTile
            icon={LayoutGrid}
            label={moreToolsTitle}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </CompactTileGrid>
      {isSheetOpen && (
        <ActionSheet
          title={moreToolsTitle}
          actions={sheetActions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md, marginTop: spacing.sm},
});
