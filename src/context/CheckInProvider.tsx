import type {PropsWithChildren} from 'react';

export function CheckInProvider({children}: PropsWithChildren) {
  return children;
}
