/* global jest */
const subscription = () => ({remove() {}});

export const cameraDevices = {
  cameraDevices: [],
  getDefaultCamera: jest.fn(),
  addOnCameraDevicesChangedListener: subscription,
};

/** The native objects that Nitro hands out by name. Tests add what they use. */
export const hybridObjects = {
  CameraFactory: {
    createDeviceFactory: async () => cameraDevices,
    createPreviewOutput: () => ({}),
    createTapToFocusGestureController: () => ({}),
    createOrientationManager: () => ({
      currentOrientation: 'up',
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
  },
  BarcodeScannerFactory: {},
  ImageFactory: {},
  ImageUtils: {thumbHashToBase64String() {}, thumbhashFromBase64String() {}},
};
