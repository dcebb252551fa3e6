import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import type {PanelData} from '../panelData';
import type {Place} from '../phone/state';
import {Card, type PhoneProps} from './parts';

const ON_THE_MOTORWAY: Place = {lat: 52.3125, lng: 13.2961, accuracyM: 10};

export function GpsCard({
  phone,
  state,
  sites,
}: PhoneProps & Pick<PanelData, 'sites'>): ReactElement {
  const choices: {name: string; place: Place | null}[] = [
    ...sites.map(({name, lat, lng}) => ({
      name,
      place: {...ON_THE_MOTORWAY, lat, lng},
    })),
    {name: 'Away', place: ON_THE_MOTORWAY},
    {name: 'Weak fix', place: {...ON_THE_MOTORWAY, accuracyM: 5000}},
    {name: 'No fix', place: null},
  ];

  function goTo(place: Place | null): void {
    phone.store.set({place});
    if (place) {
      phone.gps.sendFix(place);
    }
  }

  return (
    <Card
      title="GPS"
      hint={
        state.watchingLocation
          ? 'A click is one fix, repeated every 30 s. Two fixes open or close a visit.'
          : 'The app is not taking fixes now.'
      }>
      <div className="chips">
        {choices.map(({name, place}, index) => (
          <button
            key={index}
            aria-pressed={shallowEqual(place, state.place)}
            onClick={() => goTo(place)}>
            {name}
          </button>
        ))}
      </div>
    </Card>
  );
}
