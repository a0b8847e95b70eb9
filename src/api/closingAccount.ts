import {useDevice} from '../context/services';
import {useApiMutation} from './hooks';

/** Opens the printable page in the phone's browser. */
export function useOpenClosingAccount(id: string) {
  const {sharing} = useDevice();
  return useApiMutation(async api => {
    const {url} = await api.sendRequest('post', '/events/{id}/closing-account/print-link', {
      path: {id},
    });
    await sharing.openUrl(url);
  });
}
