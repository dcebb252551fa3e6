import jsQR from 'jsqr';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import type {Camera, ScannerProps, ViewfinderProps} from '../../src/device';
import {drawScaled} from './canvas';
import {drawYard} from './drawYard';
import type {PhoneStore} from './state';

const READ_EVERY_MS = 150;
const READS_PER_CODE = 4;

export async function readQrImage(address: string): Promise<string> {
  const pen = await drawScaled(address);
  const {data, width, height} = pen.getImageData(
    0,
    0,
    pen.canvas.width,
    pen.canvas.height,
  );
  const code = jsQR(data, width, height);
  if (!code) {
    throw new Error('No QR code was found in that image.');
  }
  return code.data;
}

export function createCamera(store: PhoneStore): Camera {
  function Preview({
    torch,
    onUnavailable,
  }: Omit<ScannerProps, 'onCode'>): ReactElement {
    const [picture] = useState(drawYard);
    const works = useSyncExternalStore(
      store.subscribe,
      () => store.get().cameraWorks,
    );
    const reportFault = useEffectEvent(onUnavailable);
    useEffect(() => {
      if (!works) {
        reportFault();
      }
    }, [works]);
    return (
      <img className="camera-view" data-torch={torch} src={picture} alt="" />
    );
  }

  function Scanner({onCode, ...preview}: ScannerProps): ReactElement {
    const code = useSyncExternalStore(
      store.subscribe,
      () => store.get().codeInView,
    );
    const report = useEffectEvent(onCode);

    useEffect(() => {
      if (code === null) {
        return;
      }
      let reads = 0;
      const timer = setInterval(() => {
        report(code);
        if (++reads === READS_PER_CODE) {
          store.set({codeInView: null});
        }
      }, READ_EVERY_MS);
      return () => {
        clearInterval(timer);
        // A code that was read must not greet the next scanner.
        if (reads > 0 && store.get().codeInView === code) {
          store.set({codeInView: null});
        }
      };
    }, [code]);

    return <Preview {...preview} />;
  }

  function Viewfinder({ref, ...preview}: ViewfinderProps): ReactElement {
    useImperativeHandle(ref, () => ({capture: async () => drawYard()}));
    return <Preview {...preview} />;
  }

  return {Scanner, Viewfinder};
}
