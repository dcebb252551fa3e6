import {
  Fragment,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import type {SiteMapProps} from '../views';

const METRES_PER_DEGREE = 111_320;
const MARGIN = 1.6;

function regionAround(sites: SiteMapProps['sites']): Region | undefined {
  if (sites.length === 0) {
    return undefined;
  }
  const lats: number[] = [];
  const lngs: number[] = [];
  for (const {lat, lng, radiusM} of sites) {
    const north = radiusM / METRES_PER_DEGREE;
    const east = north / Math.cos((lat * Math.PI) / 180);
    lats.push(lat - north, lat + north);
    lngs.push(lng - east, lng + east);
  }
  const [latitude, latitudeDelta] = middleAndSpan(lats, 170);
  const [longitude, longitudeDelta] = middleAndSpan(lngs, 350);
  return {latitude, longitude, latitudeDelta, longitudeDelta};
}

function middleAndSpan(degrees: number[], widest: number): [number, number] {
  const low = Math.min(...degrees);
  const high = Math.max(...degrees);
  return [(low + high) / 2, Math.min(widest, (high - low) * MARGIN)];
}

export function SiteMap({sites, color, onPick}: SiteMapProps): ReactNode {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const region = regionAround(sites);

  // Compared by value, so that a render with the same sites leaves a panned map alone.
  const regionKey = JSON.stringify(region);
  const fitSites = useEffectEvent(
    () => region && map.current?.animateToRegion(region),
  );
  useEffect(() => {
    if (ready) {
      fitSites();
    }
  }, [ready, regionKey]);

  function pick(event: {
    nativeEvent: {coordinate: LatLng; action?: string};
  }): void {
    const {coordinate, action} = event.nativeEvent;
    if (action !== 'marker-press') {
      onPick?.({lat: coordinate.latitude, lng: coordinate.longitude});
    }
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      onMapReady={() => setReady(true)}
      onPress={pick}
      // A tap on a named place, such as a depot, is reported apart.
      onPoiClick={pick}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}>
      {sites.map(({id, name, lat, lng, radiusM}) => {
        const centre = {latitude: lat, longitude: lng};
        return (
          <Fragment key={id}>
            <Circle
              center={centre}
              radius={radiusM}
              strokeColor={color}
              strokeWidth={2}
              fillColor={`${color}26`}
            />
            <Marker
              coordinate={centre}
              title={name}
              pinColor={color}
              draggable={Boolean(onPick)}
              onDragEnd={pick}
            />
          </Fragment>
        );
      })}
    </MapView>
  );
}
