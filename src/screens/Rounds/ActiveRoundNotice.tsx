import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Notice} from '../../components/indicators/Notice';
import {roundIconsByGiftStyle} from './roundIcons';

/** Tells a guest for which round their gift will count. */
export function ActiveRoundNotice({page: {event, roundTitle}}: {page: Schemas['SprayPage']}) {
  const {t} = useTranslation();
  if (roundTitle === undefined) {
    return null;
  }
  return (
    <Notice
      tone="brand"
      icon={roundIconsByGiftStyle[event.giftStyle]}
      title={t('rounds.activeWithTitle', {context: event.giftStyle, title: roundTitle})}
    />
  );
}
