import type {NavigationState, Route} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {EventChangesContext, useEventChanges, useRevokedEventId} from '../api/eventChanges';
import {renderErrorBoundary} from '../components/states/ScreenErrorBoundary';
import {RoleEndedScreen} from './RoleEndedScreen';
import type {StackRoutes} from './types';

type ScreenRoute = Pick<Route<string>, 'name' | 'params'>;

/** Every other route with an `eventId` parameter is a staff screen. */
const guestRouteNames: string[] = [
  'Board',
  'BuyTickets',
  'PublicEvent',
  'Shopping',
] satisfies (keyof StackRoutes)[];

function findStaffEventId({name, params}: ScreenRoute): string | undefined {
  return params && 'eventId' in params && !guestRouteNames.includes(name)
    ? String(params.eventId)
    : undefined;
}

/** The stack's `layout`. It keeps one change stream open, for the event of the topmost staff screen. */
export function renderStackLayout({state, children}: PropsWithChildren<{state: NavigationState}>) {
  const eventId = state.routes.map(findStaffEventId).filter(Boolean).pop();
  return <OpenEventProvider eventId={eventId}>{children}</OpenEventProvider>;
}

function OpenEventProvider({eventId, children}: PropsWithChildren<{eventId?: string}>) {
  return <EventChangesContext value={useEventChanges(eventId)}>{children}</EventChangesContext>;
}

/** The stack's `screenLayout`. */
export function renderScreenLayout({route, children}: PropsWithChildren<{route: ScreenRoute}>) {
  return renderErrorBoundary({children: <RoleGuard route={route}>{children}</RoleGuard>});
}

/** The scanner stays, because it has its own notice and a guest list to delete. */
function RoleGuard({route, children}: PropsWithChildren<{route: ScreenRoute}>) {
  const revokedEventId = useRevokedEventId();
  const hasRoleEnded = revokedEventId !== undefined && revokedEventId === findStaffEventId(route);
  return hasRoleEnded && route.name !== 'Scanner' ? <RoleEndedScreen /> : children;
}
