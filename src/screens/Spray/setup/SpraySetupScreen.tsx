import Projector from 'lucide-react-native/icons/projector';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {useEvent} from '../../../api/events';
import {useSprayConfig} from '../../../api/sprays';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {DividedRows} from '../../../components/layout/Divider';
import {EventHeader} from '../../../components/layout/EventHeader';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {getVisibleData, QueryState} from '../../../components/states/QueryState';
import {Skeleton} from '../../../components/states/Skeleton';
import {showErrorToast} from '../../../components/overlays/Toast';
import {Text} from '../../../components/text/Text';
import {useDevice} from '../../../context/services';
import type {ScreenProps} from '../../../navigation/types';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {TransferCard} from '../../Transfers/TransferCard';
import {McPageRow, RoundsRow} from '../../Rounds/SetupRows';
import {AmountsRow} from './AmountsRow';
import {GiftStyleRow} from './GiftStyleRow';
import {PrivacySection} from './PrivacySection';
import {SprayLinkCard} from './SprayLinkCard';
import {SprayStatusCard} from './SprayStatusCard';
import {VenueSection} from './VenueSection';

const skeleton = (
  <>
    <Skeleton height={64} />
    <Skeleton height={152} />
    <Skeleton height={120} />
    <Skeleton height={60} />
    <Skeleton height={60} />
  </>
);

export function SpraySetupScreen({navigation, route}: ScreenProps<'SpraySetup'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const isCompact = useIsCompactWidth();
  const eventQuery = useEvent(eventId);
  const configQuery = useSprayConfig(eventId);
  const {sprayUrl, giftStyle = 'festive'} = getVisibleData(configQuery) ?? {};

  function shareLink() {
    const message = t('spray.setup.shareMessage', {
      context: giftStyle,
      title: eventQuery.data?.title,
      url: sprayUrl,
    });
    sharing.shareText(message).catch(showErrorToast);
  }

  const footer = sprayUrl !== undefined && (
    <ButtonRow>
      <Button
        label={t('spray.setup.bigScreen')}
        icon={isCompact ? undefined : Projector}
        variant="outline"
        onPress={() => navigation.navigate('BigScreen', {eventId})}
      />
      <Button
        label={t('spray.setup.share')}
        icon={isCompact ? undefined : Share2}
        onPress={shareLink}
      />
    </ButtonRow>
  );

  return (
    <Screen
      header={
        <EventHeader eventId={eventId} title={t('spray.setup.title', {context: giftStyle})} />
      }
      footer={footer}>
      <ScrollContent isRefreshable>
        <QueryState query={configQuery} skeleton={skeleton}>
          {config => (
            <QueryState query={eventQuery} skeleton={skeleton} hasBanner={false}>
              {event => (
                <>
                  <SprayStatusCard config={config} event={event} />
                  <SprayLinkCard config={config} themeColor={event.themeColor} />
                  <TransferCard event={event} giftStyle={config.giftStyle} />
                  <DividedRows>
                    <RoundsRow config={config} />
                    <McPageRow eventId={eventId} />
                    <AmountsRow config={config} />
                    <GiftStyleRow config={config} />
                  </DividedRows>
                  <Text variant="caption" color="textSecondary">
                    {t('spray.setup.fees')}
                  </Text>
                  <VenueSection config={config} eventTitle={event.title} />
                  <PrivacySection config={config} />
                </>
              )}
            </QueryState>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
