import { createElement, useEffect, useEffectEvent, useState } from 'react';
import type { CameraAnswer, CameraProps } from './scannerTypes';

const FRAME_EVERY_MS = 200;
const CAMERA = { video: { facingMode: 'environment', width: { ideal: 1280 } } };

/** It is loaded when it is first needed, and from our own server. */
async function loadDetector() {
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector/ponyfill');
  prepareZXingModule({ overrides: OVERRIDES });
  return new BarcodeDetector({ formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e'] });
}

const OVERRIDES = {
  locateFile: () =>
    new URL('../../node_modules/zxing-wasm/dist/reader/zxing_reader.wasm', import.meta.url).href,
};

const detect = async (picture: ImageBitmapSource) =>
  (await (await loadDetector()).detect(picture)).map(({ rawValue }) => rawValue);

const stop = (stream: MediaStream) => stream.getTracks().forEach(track => track.stop());

export async function askForCamera(): Promise<CameraAnswer> {
  try {
    stop(await navigator.mediaDevices.getUserMedia(CAMERA));
    return 'granted';
  } catch (error) {
    return (error as Error).name === 'NotAllowedError' ? 'refused' : 'missing';
  }
}

export function CameraView({ height, onCodes, onFailure }: CameraProps) {
  const [video, ref] = useState<HTMLVideoElement | null>(null);
  const tell = useEffectEvent(onCodes);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    if (!video) return undefined;
    const leaving = new AbortController();
    const isWanted = () => !leaving.signal.aborted;
    const opening = navigator.mediaDevices.getUserMedia(CAMERA);
    opening
      .then(async stream => {
        video.srcObject = stream;
        await video.play();
        while (isWanted()) {
          const codes = await detect(video);
          if (isWanted()) tell(codes);
          await new Promise(resolve => setTimeout(resolve, FRAME_EVERY_MS));
        }
      })
      .catch(() => isWanted() && fail());
    return () => {
      leaving.abort();
      opening.then(stop, () => undefined);
    };
  }, [video]);
  return createElement('video', {
    ref,
    muted: true,
    playsInline: true,
    'aria-hidden': true,
    style: { height, width: '100%', objectFit: 'cover' },
  });
}

export const barcodesIn = async (uri: string): Promise<string[]> =>
  detect(await (await fetch(uri)).blob());
