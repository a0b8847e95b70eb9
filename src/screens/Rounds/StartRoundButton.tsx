import Play from 'lucide-react-native/icons/play';
import {useStartRound} from '../../api/rounds';
import {Button, type ButtonProps} from '../../components/buttons/Button';

interface StartRoundButtonProps extends Omit<ButtonProps, 'onPress'> {
  eventId: string;
  roundId: string;
}

export function StartRoundButton({eventId, roundId, ...props}: StartRoundButtonProps) {
  const startRound = useStartRound(eventId, roundId);
  return (
    <Button
      icon={Play}
      requiresNetwork
      isLoading={startRound.isPending}
      onPress={() => startRound.mutate()}
      {...props}
    />
  );
}
