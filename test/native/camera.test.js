import {act, renderAsync, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Scanner} from '../../src/device/native/Scanner';
import {Viewfinder} from '../../src/device/native/Viewfinder';
import {cameraDevices, hybridObjects} from './nitro';
import {log, moveApp} from './phone';

const {BarcodeScannerFactory, CameraFactory} = hybridObjects;
const listeners = {};
const listenTo = event => listener => {
  listeners[event] = listener;
  return {remove: () => delete listeners[event]};
};
const controller = {
  configure: async () => {},
  setTorchMode: jest.fn(async () => {}),
};
const session = {
  configure: async () => [controller],
  start: jest.fn(async () => listeners.started?.()),
  stop: jest.fn(async () => listeners.stopped?.()),
  addOnStartedListener: listenTo('started'),
  addOnStoppedListener: listenTo('stopped'),
  addOnErrorListener: listenTo('error'),
};
const photo = {
  toImageAsync: async () => ({saveToTemporaryFileAsync: async () => '/shot'}),
  dispose: jest.fn(),
};
CameraFactory.createCameraSession = async () => session;
CameraFactory.createPhotoOutput = () => ({capturePhoto: async () => photo});
BarcodeScannerFactory.createBarcodeScannerOutput = jest.fn(() => ({}));

const onCode = jest.fn();
const onUnavailable = jest.fn();
const scanner = torch => <Scanner {...{torch, onCode, onUnavailable, log}} />;
const logged = () => log.warn.mock.calls.map(([, {message}]) => message);

beforeEach(() => {
  cameraDevices.getDefaultCamera.mockReturnValue({id: 'rear'});
});

test('the scanner passes on readable codes and keeps its output between renders', async () => {
  await renderAsync(scanner(false));
  await screen.rerenderAsync(scanner(true));
  const {calls} = BarcodeScannerFactory.createBarcodeScannerOutput.mock;
  expect(calls).toMatchObject([[{barcodeFormats: ['qr-code']}]]);
  calls[0][0].onBarcodeScanned([{rawValue: undefined}, {rawValue: 'truck'}]);
  expect(onCode.mock.calls).toEqual([['truck']]);
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('a phone with no rear camera says so', async () => {
  cameraDevices.getDefaultCamera.mockReturnValue(undefined);
  await renderAsync(scanner(false));
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('a camera that breaks says so, but a torch that fails does not', async () => {
  controller.setTorchMode.mockRejectedValueOnce(new Error('No flash unit'));
  await renderAsync(scanner(true));
  expect(controller.setTorchMode).toHaveBeenCalledWith('on');
  expect(onUnavailable).not.toHaveBeenCalled();
  listeners.error(new Error('The camera is disabled'));
  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(logged()).toEqual(['No flash unit', 'The camera is disabled']);
});

test('a lookup that fails says so, and is logged', async () => {
  cameraDevices.getDefaultCamera.mockImplementation(() => {
    throw new Error('No camera service');
  });
  await renderAsync(scanner(false));
  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(logged()).toEqual(['No camera service']);
});

test('of the frames that cannot be scanned, the first is logged', async () => {
  await renderAsync(scanner(false));
  const [{onError}] =
    BarcodeScannerFactory.createBarcodeScannerOutput.mock.lastCall;
  ['First', 'Second'].forEach(frame => onError(new Error(frame)));
  expect(logged()).toEqual(['First']);
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('the camera rests in the background and comes back with its torch', async () => {
  await renderAsync(scanner(true));
  jest.clearAllMocks();
  await act(async () => moveApp('background'));
  expect(session.stop).toHaveBeenCalledTimes(1);
  await act(async () => moveApp('active'));
  expect(session.start).toHaveBeenCalledTimes(1);
  expect(controller.setTorchMode.mock.calls).toEqual([['on']]);
});

test('the shutter gives a temporary image and frees the camera buffer', async () => {
  const shutter = createRef();
  await renderAsync(
    <Viewfinder ref={shutter} torch={false} {...{onUnavailable, log}} />,
  );
  expect(await shutter.current.capture()).toBe('file:///shot');
  expect(photo.dispose).toHaveBeenCalledTimes(1);
});
