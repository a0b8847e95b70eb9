import type {CheckpointKind} from '../../api/checkpoints';
import {IconBadge} from '../../components/graphics/IconBadge';
import {checkpointIcons} from './checkpointIcons';

const tones = {
  entry: 'info',
  per_person: 'brand',
  per_party: 'success',
  re_entry: 'warning',
} as const;

export function CheckpointBadge({kind}: {kind: CheckpointKind}) {
  return <IconBadge icon={checkpointIcons[kind]} tone={tones[kind]} />;
}
