import type {ComponentType, Ref} from 'react';

interface PreviewProps {
  torch: boolean;
  /** The phone has no usable rear camera, or it stopped working. */
  onUnavailable(): void;
}

export interface ScannerProps extends PreviewProps {
  /** Called with a QR code's text, again and again while it stays in view. */
  onCode(text: string): void;
}

export interface Shutter {
  /** Resolves with a temporary image for `Photos.keep`. */
  capture(): Promise<string>;
}

export interface ViewfinderProps extends PreviewProps {
  ref: Ref<Shutter>;
}

/** Bare previews that fill their parent. Mount them only with camera permission. */
export interface Camera {
  Scanner: ComponentType<ScannerProps>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
