import {useUpdateSprayConfig} from '../../../api/sprays';
import type {Schemas} from '../../../api/types';
import {Toggle} from '../../../components/inputs/Toggle';

interface SettingToggleProps {
  config: Schemas['SprayConfig'];
  setting: 'enabled' | 'hideAmounts' | 'hideLeaderboard';
  label: string;
}

/** Saves one spray setting as soon as it is switched. */
export function SettingToggle({config, setting, label}: SettingToggleProps) {
  const updateConfig = useUpdateSprayConfig(config.eventId);
  return (
    <Toggle
      label={label}
      value={config[setting]}
      requiresNetwork
      isLoading={updateConfig.isPending}
      onChange={value => updateConfig.mutate({[setting]: value})}
    />
  );
}
