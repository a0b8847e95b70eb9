/** A camera preview that fills its parent. */
export interface CodeScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that shows a QR code, so many times a second for one code. */
  onCodeRead: (code: string) => void;
  /** Called when the phone has no usable camera. */
  onUnavailable: () => void;
}
