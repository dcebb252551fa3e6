import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraOutput,
  type CameraRef,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';
import {lifecycle} from './lifecycle';
import type {WithLog} from './withLog';

interface Props {
  output: CameraOutput;
  torch: boolean;
  onUnavailable(): void;
}

export function RearCamera({
  output,
  torch,
  onUnavailable,
  log,
}: WithLog<Props>): ReactNode {
  const [device, setDevice] = useState<CameraDevice>();
  const [camera, setCamera] = useState<CameraRef | null>(null);
  const [running, setRunning] = useState(false);
  const inForeground = useSyncExternalStore(
    lifecycle.subscribe,
    lifecycle.isInForeground,
  );

  // The library's hook cannot tell "still looking" from "there is none".
  const onLookedUp = useEffectEvent((found: CameraDevice | void) =>
    found ? setDevice(found) : onUnavailable(),
  );
  useEffect(() => {
    let mounted = true;
    getDefaultCameraDevice('back')
      .catch(error => log.warn('camera lookup failed', error))
      .then(found => mounted && onLookedUp(found));
    return () => {
      mounted = false;
    };
  }, [log]);

  // As a prop, a torch that is missing, hot or early would fail the whole camera.
  useEffect(() => {
    if (running) {
      camera?.controller
        ?.setTorchMode(torch ? 'on' : 'off')
        .catch(error => log.warn('torch not switched', error));
    }
  }, [camera, running, torch, log]);

  return (
    device && (
      <Camera
        ref={setCamera}
        device={device}
        outputs={[output]}
        isActive={inForeground}
        onStarted={() => setRunning(true)}
        onStopped={() => setRunning(false)}
        onError={error => {
          log.warn('camera failed', error);
          onUnavailable();
        }}
        enableNativeTapToFocusGesture
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
