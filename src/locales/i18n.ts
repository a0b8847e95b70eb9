import {createInstance} from 'i18next';
import analytics from './en/analytics.json';
import announcements from './en/announcements.json';
import auth from './en/auth.json';
import board from './en/board.json';
import checkout from './en/checkout.json';
import checkpoints from './en/checkpoints.json';
import commandCenter from './en/commandCenter.json';
import common from './en/common.json';
import dashboard from './en/dashboard.json';
import deliveries from './en/deliveries.json';
import discounts from './en/discounts.json';
import discover from './en/discover.json';
import events from './en/events.json';
import giftBook from './en/giftBook.json';
import guests from './en/guests.json';
import handover from './en/handover.json';
import home from './en/home.json';
import invitations from './en/invitations.json';
import inviteLinks from './en/inviteLinks.json';
import messages from './en/messages.json';
import pledges from './en/pledges.json';
import profile from './en/profile.json';
import questions from './en/questions.json';
import registry from './en/registry.json';
import rounds from './en/rounds.json';
import safety from './en/safety.json';
import scanner from './en/scanner.json';
import sessions from './en/sessions.json';
import shop from './en/shop.json';
import shopping from './en/shopping.json';
import spray from './en/spray.json';
import staff from './en/staff.json';
import tables from './en/tables.json';
import thankYous from './en/thankYous.json';
import tickets from './en/tickets.json';
import transfers from './en/transfers.json';
import ushers from './en/ushers.json';
import vendors from './en/vendors.json';
import wallet from './en/wallet.json';

const translation = {
  analytics,
  announcements,
  auth,
  board,
  checkout,
  checkpoints,
  commandCenter,
  common,
  dashboard,
  deliveries,
  discounts,
  discover,
  events,
  giftBook,
  guests,
  handover,
  home,
  invitations,
  inviteLinks,
  messages,
  pledges,
  profile,
  questions,
  registry,
  rounds,
  safety,
  scanner,
  sessions,
  shop,
  shopping,
  spray,
  staff,
  tables,
  thankYous,
  tickets,
  transfers,
  ushers,
  vendors,
  wallet,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof translation};
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation}},
  // React Native renders text as text, so HTML escaping would only garble names.
  interpolation: {escapeValue: false},
});
