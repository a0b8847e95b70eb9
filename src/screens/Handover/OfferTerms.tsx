import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Cover} from '../../components/covers/Cover';
import {CoverTitle} from '../../components/covers/CoverTitle';
import {IconBadge} from '../../components/graphics/IconBadge';
import {EventStatusChip} from '../../components/indicators/EventStatusChip';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {formatDate, formatDateTime} from '../../utils/dates';
import {formatNaira} from '../../utils/money';
import {getFirstName, joinDetails} from '../../utils/text';
import {RefusalNotice} from './RefusalNotice';

const coverHeightRatio = 0.42;

interface OfferTermsProps {
  terms: Schemas['OfferTerms'];
  staleBanner: ReactNode;
  footer: ReactNode;
}

export function OfferTerms({terms, staleBanner, footer}: OfferTermsProps) {
  const {t} = useTranslation();
  const {offer, balanceKobo, refusal} = terms;
  return (
    <Screen isFullBleed footer={footer}>
      <ScrollContent isRefreshable cover={<OfferCover offer={offer} />} style={styles.content}>
        {staleBanner}
        <RefusalNotice title={t('handover.offer.refused')} refusal={refusal} />
        <View>
          <View style={styles.heading}>
            <Text role="heading" variant="headingMedium">
              {t('handover.offer.heading')}
            </Text>
            <EventStatusChip status={offer.eventStatus} />
          </View>
          <ListRow
            title={
              balanceKobo > 0
                ? t('handover.offer.balance', {amount: formatNaira(balanceKobo)})
                : t('handover.offer.noBalance')
            }
            caption={t('handover.offer.walletDetail')}
            leading={<IconBadge icon={Wallet} />}
          />
          <ListRow
            title={t('handover.offer.refunds')}
            caption={t('handover.offer.refundsDetail')}
            leading={<IconBadge icon={RotateCcw} />}
          />
          <ListRow
            title={t('handover.offer.coHost', {name: getFirstName(offer.hostName)})}
            caption={t('handover.offer.coHostDetail')}
            leading={<IconBadge icon={UsersRound} />}
          />
        </View>
        <Text color="textSecondary">
          {t('handover.offer.expiry', {time: formatDateTime(offer.expiresAt)})}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function OfferCover({offer}: {offer: Schemas['ReceivedOffer']}) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  return (
    <Cover
      branding={offer}
      minHeight={Math.round(height * coverHeightRatio)}
      isFullBleed
      top={<Header />}>
      <Text weight="semibold" color="accent" align="center">
        {t('handover.offer.sender', {name: offer.hostName})}
      </Text>
      <CoverTitle role="heading" align="center" title={offer.title} />
      <Text color="textOnDarkSecondary" align="center">
        {joinDetails(formatDate(offer.startAt), offer.venue)}
      </Text>
    </Cover>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.lg},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
});
