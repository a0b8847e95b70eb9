import Projector from 'lucide-react-native/icons/projector';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {useBoard, useSetGiftHidden} from '../../api/board';
import {useEvent} from '../../api/events';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {getVisibleData, QueryPlaceholder} from '../../components/states/QueryState';
import {ListSkeleton, Skeleton} from '../../components/states/Skeleton';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import {showSuccessToast} from '../../components/overlays/Toast';
import {createEventTheme, themeColors} from '../../constants/themes';
import type {ScreenProps} from '../../navigation/types';
import {BoardList} from './BoardList';
import {BoardSummary} from './BoardSummary';
import {useGiftHighlight} from './useGiftHighlight';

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
  const setGiftHidden = useSetGiftHidden(eventId);
  const board = getVisibleData(query);
  const branding = board?.settings ?? event;

  function toggleHidden(gift: Schemas['BoardGift']) {
    const message = t(gift.hidden ? 'board.shownToast' : 'board.hiddenToast');
    setGiftHidden.mutate(
      {giftId: gift.id, hidden: !gift.hidden},
      {onSuccess: () => showSuccessToast(message)},
    );
  }

  const bigScreenAction = {
    icon: Projector,
    label: t('board.bigScreen.title'),
    onPress: () => navigation.navigate('BigScreen', {eventId}),
  };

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
        board?.settings.isSprayingOpen && (
          <Button
            label={t('board.sprayNow')}
            icon={Sparkles}
            requiresNetwork
            onPress={() => navigation.navigate('Spray', {publicSlug: board.settings.publicSlug})}
          />
        )
      }>
      {board ? (
        <BoardList
          board={board}
          highlight={highlight}
          onToggleHidden={event?.permissions.includes('manage_gifts') ? toggleHidden : undefined}
          header={
            <>
              <StaleDataBanner query={query} />
              <BoardSummary board={board} isConnected={!query.error} />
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
