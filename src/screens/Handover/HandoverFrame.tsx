import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EventHeader} from '../../components/layout/EventHeader';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';

interface HandoverFrameProps {
  eventId: string;
  footer?: ReactNode;
}

export function HandoverFrame({eventId, footer, children}: PropsWithChildren<HandoverFrameProps>) {
  const {t} = useTranslation();
  return (
    <Screen header={<EventHeader eventId={eventId} title={t('handover.title')} />} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
