import HandHeart from 'lucide-react-native/icons/hand-heart';
import Projector from 'lucide-react-native/icons/projector';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {useBoard} from '../../api/board';
import {useEvent} from '../../api/events';
import {Button} from '../../components/buttons/Button';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {getVisibleData, QueryPlaceholder} from '../../components/states/QueryState';
import {ListSkeleton, Skeleton} from '../../components/states/Skeleton';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import {createEventTheme, themeColors} from '../../constants/themes';
import type {ScreenProps} from '../../navigation/types';
import {FundHero} from '../Registry/FundHero';
import {BoardList} from './BoardList';
import {BoardSummary} from './BoardSummary';
import {HiddenNotice} from './HidingFeedback';
import {useGiftHighlight} from './useGiftHighlight';
import {useHiding} from './useHiding';

const boardSkeleton = (
  <>
    <Skeleton height={132} />
    <Skeleton height={44} />
    <Skeleton height={148} />
    <ListSkeleton rowCount={4} />
  </>
);

export function BoardScreen({route, navigation}: ScreenProps<'Board'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const {data: event} = useEvent(eventId);
  const {highlight, listener} = useGiftHighlight();
  const query = useBoard(eventId, listener);
  const hiding = useHiding(eventId);
  const board = getVisibleData(query);
  const branding = board?.settings ?? event;

  const bigScreenAction = {
    icon: Projector,
    label: t('board.bigScreen.title'),
    onPress: () => navigation.navigate('BigScreen', {eventId}),
  };

  const sprayButton = board?.settings.isSprayingOpen && (
    <Button
      label={t('board.sprayNow', {context: board.settings.giftStyle})}
      icon={board.settings.giftStyle === 'calm' ? HandHeart : Sparkles}
      requiresNetwork
      onPress={() => navigation.navigate('Spray', {publicSlug: board.settings.publicSlug})}
    />
  );

  return (
    <Screen
      darkBackground={createEventTheme(branding?.themeColor ?? themeColors.indigo).background}
      header={
        <Header
          isOnDark
          title={t('board.title')}
          caption={branding?.title}
          actions={board && [bigScreenAction]}
        />
      }
      footer={
        hiding.lastHidden ? (
          <HiddenNotice target={hiding.lastHidden} hiding={hiding} />
        ) : (
          sprayButton
        )
      }>
      {board ? (
        <BoardList
          board={board}
          highlight={highlight}
          hiding={event?.permissions.includes('manage_gifts') ? hiding : undefined}
          header={
            <>
              <StaleDataBanner query={query} />
              <BoardSummary board={board} isConnected={!query.error} />
              {board.fund && <FundHero fund={board.fund} isOnDark />}
            </>
          }
        />
      ) : (
        <ScrollContent>
          <QueryPlaceholder isOnDark query={query} skeleton={boardSkeleton} />
        </ScrollContent>
      )}
    </Screen>
  );
}
