import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {Notice} from '../../components/indicators/Notice';

export function RefusalNotice({title, refusal}: {title: string; refusal?: string}) {
  return refusal ? (
    <Notice tone="error" icon={CircleAlert} title={title} message={refusal} />
  ) : null;
}
