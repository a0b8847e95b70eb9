import {CommonActions, useNavigation} from '@react-navigation/native';
import type {StackRoutes} from '../../../navigation/types';

/** A screen of an event, with its parameters other than `eventId`. */
export type Destination = {
  [Name in keyof StackRoutes]: {eventId: string} extends StackRoutes[Name]
    ? {name: Name; params?: Omit<StackRoutes[Name], 'eventId'>}
    : never;
}[keyof StackRoutes];

export function useOpenDestination(eventId: string): (destination: Destination) => void {
  const navigation = useNavigation();
  return ({name, params}) =>
    navigation.dispatch(CommonActions.navigate(name, {eventId, ...params}));
}
