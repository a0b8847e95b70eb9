import {QueryClientProvider} from '@tanstack/react-query';
import {useState, type PropsWithChildren} from 'react';
import {createQueryClient} from '../api/queryClient';
import type {Usher} from '../db/ushers';
import {CheckInProvider} from './CheckInProvider';
import {createUsherServices, ServicesContext, useServices} from './services';

/**
 * Gives its children the usher's session, cache and queue. It is inside the signed-in user's scope,
 * whose session stays and whose queue goes on uploading.
 */
export function UsherScope({usher, children}: PropsWithChildren<{usher: Usher}>) {
  const appServices = useServices();
  const [services] = useState(() => createUsherServices(appServices, usher));
  const [queryClient] = useState(() => createQueryClient(services.device, usher.user.id));
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <CheckInProvider>{children}</CheckInProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
