import {useFocusEffect} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBoard} from '../../../api/board';
import type {Schemas} from '../../../api/types';
import {Pattern} from '../../../components/covers/Pattern';
import {IconButton} from '../../../components/buttons/IconButton';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {getVisibleData, QueryPlaceholder} from '../../../components/states/QueryState';
import {Skeleton} from '../../../components/states/Skeleton';
import {minTouchSize, spacing} from '../../../constants/layout';
import {createEventTheme, themeColors} from '../../../constants/themes';
import {useDevice} from '../../../context/services';
import type {ScreenProps} from '../../../navigation/types';
import {useGiftHighlight} from '../useGiftHighlight';
import {FallingNotes} from './FallingNotes';
import {BigScreenCanvas} from './BigScreenCanvas';
import {canvasLayout} from './canvasLayout';
import {useFallingNotes} from './useFallingNotes';

const notesPerHighlight = 6;
const calmTileSize = 480;
const controlsTimeoutMs = 5000;

export function BigScreen({route, navigation}: ScreenProps<'BigScreen'>) {
  const {t} = useTranslation();
  const {Gradient} = useDevice();
  const insets = useSafeAreaInsets();
  const scale = useCanvasScale();
  const {isVisible: isCloseVisible, show: showClose} = useTimedVisibility();
  const isCloseOverLogo = useIsCloseOverLogo(scale);
  const {highlight, listener: arrivalListener} = useGiftHighlight();
  const {notes, addNotes, removeNote} = useFallingNotes();
  const listener = useMemo(
    () => ({...arrivalListener, onNotes: addNotes}),
    [arrivalListener, addNotes],
  );
  const query = useBoard(route.params.eventId, listener);
  const board = getVisibleData(query);
  const themeColor = board?.settings.themeColor ?? themeColors.indigo;
  const theme = createEventTheme(themeColor);
  const isCalm = board?.settings.giftStyle === 'calm';
  const bandHeight = Math.round(canvasLayout.bandHeight * scale);

  useAwakeLandscape();
  useEffect(() => {
    if (highlight) {
      addNotes({count: notesPerHighlight});
    }
  }, [highlight, addNotes]);

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={showClose} style={styles.screen}>
      <Gradient colors={[theme.background, theme.dark]} locations={[0.2, 1]} />
      {isCalm && <CalmBackdrop settings={board.settings} scale={scale} />}
      {board ? (
        <BigScreenCanvas
          board={board}
          highlight={highlight}
          isConnected={!query.error}
          isLogoHidden={isCloseVisible && isCloseOverLogo}
          scale={scale}>
          <FallingNotes notes={notes} onFinish={removeNote} />
        </BigScreenCanvas>
      ) : (
        <View style={[StyleSheet.absoluteFill, {paddingTop: bandHeight}]}>
          <ScrollContent>
            <QueryPlaceholder isOnDark query={query} skeleton={<Skeleton height={260} />} />
          </ScrollContent>
        </View>
      )}
      {!isCalm && (
        <View style={[styles.band, {height: bandHeight}]}>
          <Pattern pattern="adire-grid" themeColor={themeColor} tileSize={3 * bandHeight} />
        </View>
      )}
      <View
        style={[
          styles.closeButton,
          {top: insets.top + bandHeight, right: insets.right},
          board && !isCloseVisible && styles.transparent,
        ]}>
        <IconButton icon={X} label={t('board.bigScreen.close')} onPress={navigation.goBack} />
      </View>
    </Pressable>
  );
}

function CalmBackdrop({settings, scale}: {settings: Schemas['BoardSettings']; scale: number}) {
  const {Gradient} = useDevice();
  const {background} = createEventTheme(settings.themeColor);
  return (
    <>
      <Pattern
        pattern={settings.coverPattern}
        themeColor={settings.themeColor}
        tileSize={Math.round(calmTileSize * scale)}
      />
      <View style={[styles.scrim, {backgroundColor: background}]} />
      {/* Keeps the title legible on any pattern. */}
      <Gradient colors={[background, `${background}00`]} locations={[0.05, 0.3]} />
    </>
  );
}

function useAwakeLandscape() {
  const {display} = useDevice();
  useFocusEffect(
    useCallback(() => {
      display.lockOrientation('landscape');
      display.setKeepAwake(true);
      return () => {
        display.lockOrientation('portrait');
        display.setKeepAwake(false);
      };
    }, [display]),
  );
}

/** Returns the factor that fits the canvas between the notch and its mirror image. */
function useCanvasScale(): number {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = width - 2 * Math.max(insets.left, insets.right);
  return Math.min(safeWidth / canvasLayout.width, height / canvasLayout.height);
}

/** A 16:9 screen has no room for the close button beside the canvas. */
function useIsCloseOverLogo(scale: number): boolean {
  const {width} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const widthBesideLogo = (width - canvasLayout.width * scale) / 2 + canvasLayout.margin * scale;
  return widthBesideLogo < insets.right + spacing.xs + minTouchSize;
}

/** The hall sees this screen when the phone is mirrored, so its control shows only after a tap. */
function useTimedVisibility() {
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), controlsTimeoutMs);
    return () => clearTimeout(timer);
  }, [isVisible]);
  return {isVisible, show: () => setIsVisible(true)};
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  scrim: {position: 'absolute', inset: 0, opacity: 0.45},
  band: {position: 'absolute', top: 0, width: '100%'},
  closeButton: {position: 'absolute', marginRight: spacing.xs},
  transparent: {opacity: 0},
});
