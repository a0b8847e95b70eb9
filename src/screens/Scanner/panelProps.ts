import type {Schemas} from '../../api/types';
import type {ScannerGuest} from '../../db/scan';
import type {CheckInStore} from '../../sync/CheckInStore';

export type OpenOverlay =
  | {name: 'search' | 'recent' | 'walkIn' | 'link'}
  | {name: 'confirm'; guest: ScannerGuest}
  | {name: 'confirmUnpaid'; orderId: string}
  /** `scannedId` is a guest's or an order's. */
  | {name: 'undo'; scannedId: string};

/** What the scanner gives to the panel under its viewfinder. */
export interface PanelProps {
  checkIns: CheckInStore;
  /** Empty for an usher. */
  permissions: Schemas['Permission'][];
  hasCamera: boolean;
  isOffline: boolean;
  onOpen: (overlay: OpenOverlay) => void;
  onChooseCheckpoint: (checkpointId: string) => void;
}
