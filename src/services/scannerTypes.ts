export type CameraAnswer = 'granted' | 'refused' | 'missing';

export interface CameraProps {
  height: number;
  /** It is called for each frame that shows one. */
  onCodes: (codes: string[]) => void;
  onFailure: () => void;
}
