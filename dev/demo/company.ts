import type {
  InviteInput,
  SiteInput,
  TemplateInput,
  VehicleInput,
} from '@dayhaul/core';

export const COMPANY = {
  companyName: 'Havel Freight',
  timezone: 'Europe/Berlin',
};
export const PASSWORD = 'open-road-demo';

export const SUPERVISOR: InviteInput = {
  fullName: 'Sabine Krüger',
  email: 'sabine@havel.example',
  role: 'supervisor',
};

export const DRIVERS: InviteInput[] = [
  {fullName: 'Ana Ribeiro', email: 'ana@havel.example', role: 'driver'},
  {fullName: 'Marek Nowak', email: 'marek@havel.example', role: 'driver'},
  {fullName: 'Yusuf Demir', email: 'yusuf@havel.example', role: 'driver'},
  {fullName: 'Lena Vogt', email: 'lena@havel.example', role: 'driver'},
];

/** One for each driver, in the same order. */
export const VEHICLES: VehicleInput[] = [
  {plate: 'B-HF 2041', startOdometer: 118_300},
  {plate: 'B-HF 2057', startOdometer: 264_910},
  {plate: 'B-HF 3112', startOdometer: 47_625},
  {plate: 'P-HF 880', startOdometer: 391_048},
];

export const SITES: Omit<SiteInput, 'assignments'>[] = [
  {name: 'Westhafen depot', lat: 52.5381, lng: 13.3372, radiusM: 300},
  {name: 'Großbeeren cold store', lat: 52.3712, lng: 13.2854, radiusM: 200},
  {name: 'Wustermark rail terminal', lat: 52.5563, lng: 12.9658, radiusM: 400},
  {name: 'Freienbrink warehouse', lat: 52.3879, lng: 13.7982, radiusM: 250},
];

export const TEMPLATES: TemplateInput[] = [
  {
    name: 'Walk-round check',
    moment: 'start_day',
    items: [
      {
        key: 'tyres',
        label: 'Tyres and lights in order',
        kind: 'yes_no',
        required: true,
      },
      {key: 'fuel', label: 'Fuel level (%)', kind: 'number', required: true},
      {
        key: 'defects',
        label: 'Defects to report',
        kind: 'text',
        required: false,
      },
      {
        key: 'front',
        label: 'Photo of the vehicle',
        kind: 'photo',
        required: false,
      },
    ],
  },
  {
    name: 'Load hand-over',
    moment: 'end_trip',
    items: [
      {
        key: 'intact',
        label: 'Load delivered intact',
        kind: 'yes_no',
        required: true,
      },
      {
        key: 'pallets',
        label: 'Empty pallets returned',
        kind: 'number',
        required: true,
      },
      {key: 'signer', label: 'Signed for by', kind: 'text', required: false},
      {
        key: 'papers',
        label: 'Photo of the delivery note',
        kind: 'photo',
        required: false,
      },
    ],
  },
];
