import type {Schemas} from '../../../api/types';

export type LinkOverlayName = 'options' | 'edit' | 'qrCode' | 'replace' | 'remove';

/** The props of a part of the share screen that shows one link. */
export interface LinkProps {
  event: Schemas['Event'];
  link: Schemas['InviteLink'];
  onOpenOverlay: (name: LinkOverlayName, link: Schemas['InviteLink']) => void;
}
