import type {Position} from '@dayhaul/core';
import {useId, useState, type MouseEvent, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SiteMapProps} from '../../src/device';

const METRES_PER_DEGREE = 111_195;
const MARGIN = 48;
const WHEN_EMPTY = {lat: 52.52, lng: 13.405, radiusM: 5000};
const PIN = 'M0 0C-4-8-10-12-10-19a10 10 0 0 1 20 0C10-12 4-8 0 0Z';

interface Projection {
  centre: Position;
  pointsPerLat: number;
  pointsPerLng: number;
}

function fit(
  sites: SiteMapProps['sites'],
  width: number,
  height: number,
): Projection {
  const circles = sites.length > 0 ? sites : [WHEN_EMPTY];
  const middle = (axis: keyof Position): number => {
    const values = circles.map(circle => circle[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  };
  const centre = {lat: middle('lat'), lng: middle('lng')};
  const narrowing = Math.cos((centre.lat * Math.PI) / 180);
  const room = (side: number): number => Math.max(1, side / 2 - MARGIN);
  const pointsPerLat = Math.min(
    ...circles.flatMap(({lat, lng, radiusM}) => {
      const radius = radiusM / METRES_PER_DEGREE;
      return [
        room(height) / (Math.abs(lat - centre.lat) + radius),
        room(width) / (Math.abs(lng - centre.lng) * narrowing + radius),
      ];
    }),
  );
  return {centre, pointsPerLat, pointsPerLng: pointsPerLat * narrowing};
}

/** Pins and circles to scale, on made-up streets. */
export function DrawnMap({sites, color, onPick}: SiteMapProps): ReactElement {
  const streets = useId();
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const {centre, pointsPerLat, pointsPerLng} = fit(sites, width, height);

  function pick({currentTarget, clientX, clientY}: MouseEvent): void {
    const {left, top} = currentTarget.getBoundingClientRect();
    onPick?.({
      lat: centre.lat - (clientY - top - height / 2) / pointsPerLat,
      lng: centre.lng + (clientX - left - width / 2) / pointsPerLng,
    });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      <svg className="map-view" role="img" aria-label="Map" onClick={pick}>
        <pattern
          id={streets}
          width="150"
          height="110"
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(-14)">
          <rect x="84" y="60" width="60" height="44" rx="6" fill="#d3e3c3" />
          <path d="M0 4H150M4 0V110" stroke="#fff" strokeWidth="7" />
          <path d="M0 55H150M78 0V110" stroke="#fff" strokeWidth="2" />
        </pattern>
        <rect width="100%" height="100%" fill={`url(#${streets})`} />
        {sites.map(({id, name, lat, lng, radiusM}) => {
          const x = width / 2 + (lng - centre.lng) * pointsPerLng;
          const y = height / 2 - (lat - centre.lat) * pointsPerLat;
          return (
            <g
              key={id}
              data-pin={name}
              fill={color}
              transform={`translate(${x} ${y})`}>
              <circle
                r={(radiusM / METRES_PER_DEGREE) * pointsPerLat}
                fillOpacity="0.15"
                stroke={color}
              />
              <path d={PIN} stroke="#fff" />
              <circle cy="-19" r="4" fill="#fff" />
            </g>
          );
        })}
      </svg>
    </View>
  );
}
