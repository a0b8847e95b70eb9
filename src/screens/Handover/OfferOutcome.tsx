import {StackActions, useNavigation} from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {EmptyState} from '../../components/states/EmptyState';

interface OfferOutcomeProps {
  eventId: string;
  status: Exclude<Schemas['HandoverStatus'], 'open'>;
}

export function OfferOutcome({eventId, status}: OfferOutcomeProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAccepted = status === 'accepted';
  const openEvent = () => navigation.dispatch(StackActions.replace('EventDashboard', {eventId}));

  function openBankAccount() {
    openEvent();
    navigation.navigate('BankAccount', {eventId});
  }

  const footer = isAccepted ? (
    <>
      <Button
        label={t('handover.offer.addBankAccount')}
        icon={Landmark}
        onPress={openBankAccount}
      />
      <Button label={t('handover.offer.openEvent')} variant="outline" onPress={openEvent} />
    </>
  ) : (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  );

  return (
    <Screen header={<Header />} footer={footer}>
      <ScrollContent>
        <EmptyState
          illustration={isAccepted ? 'event' : 'guests'}
          title={t(`handover.outcomes.${status}.title`)}
          message={t(`handover.outcomes.${status}.message`)}
        />
      </ScrollContent>
    </Screen>
  );
}
