import type {BindReason} from '@dayhaul/core';

export const bind = {
  scanTitle: 'Scan your vehicle',
  scanHint: 'Point the camera at the QR code on the plate',
  cannotScan: "Can't scan",
  foreignCode: "This is not one of your company's vehicle codes",
  removed: {
    tag: 'Removed',
    title: '{{plate}} has been removed',
    message:
      'It is no longer on your company’s list. You can still drive it, and your supervisor is told.',
    confirm: 'Use it anyway',
  },
  oldCode: {
    title: 'This is an old code for {{plate}}',
    message:
      'Your company removed this vehicle and added it again. Ask your supervisor to print its new code.',
    confirm: 'Use this vehicle',
  },
  scanAnother: 'Scan another',
  formTitle: 'Enter the plate',
  scan: 'Try scanning again',
  cameraDenied: 'Camera access is off, so type the plate instead.',
  allowCamera: 'Allow the camera',
  cameraBroken: 'The camera is not working, so type the plate instead.',
  plate: 'Plate',
  known: 'Company vehicle {{plate}}',
  unknown:
    'Not on your company’s list. You can still start, and your supervisor is told.',
  pick: 'Which vehicle is yours?',
  why: 'Why can’t you scan?',
  reason: {
    damaged: 'Code damaged',
    missing: 'Code missing',
    camera_fault: 'Camera fault',
    other: 'Other',
  } satisfies Record<BindReason, string>,
  dayStarted: 'Day started',
  change: 'Change vehicle',
  changeAnyway: 'Change anyway',
  changed: 'Changed to {{plate}}',
  unchanged: '{{plate}} is already your vehicle',
} as const;
