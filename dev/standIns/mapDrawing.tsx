import { useId } from 'react';
import Svg, { Defs, Path, Pattern, Polyline, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { CAIRO_CENTER, type Region } from '@/lib/map/region';
import type { Coordinates } from '@/lib/services/map';

export type Size = { width: number; height: number };
export type Projection = ReturnType<typeof createProjection>;

const LAND_COLOR = '#EBE7DC';
const WATER_COLOR = '#BBDDF4';
/** The length of a degree of longitude relative to one of latitude, at Cairo. */
const LNG_RATIO = 0.866;
const BLOCK_DEGREES = 0.001;
const BLOCK_TARGET_PIXELS = 56;

// prettier-ignore
const NILE_CHANNELS: { widthDegrees: number; points: [lat: number, lng: number][] }[] = [
  {
    widthDegrees: 0.0028,
    points: [
      [29.6, 31.28], [29.78, 31.29], [29.86, 31.288], [29.92, 31.275], [29.955, 31.245], [29.98, 31.228],
      [30.005, 31.221], [30.028, 31.221], [30.037, 31.227], [30.045, 31.2295], [30.056, 31.229], [30.068, 31.2265],
      [30.078, 31.226], [30.1, 31.238], [30.12, 31.232], [30.135, 31.19], [30.18, 31.135],
    ],
  },
  {
    widthDegrees: 0.0012,
    points: [[30.033, 31.224], [30.04, 31.2205], [30.05, 31.218], [30.06, 31.2155], [30.07, 31.216], [30.078, 31.226]],
  },
];

/** Fits `region` into `size`, below `topInset`. `scale` is in pixels per degree of latitude. */
export function createProjection(region: Region, { width, height }: Size, topInset = 0) {
  const scale = Math.min((height - topInset) / region.latSpan, width / (region.lngSpan * LNG_RATIO));
  return {
    scale,
    toPixel: ({ lat, lng }: Coordinates) => ({
      x: width / 2 + (lng - region.lng) * LNG_RATIO * scale,
      y: (topInset + height) / 2 - (lat - region.lat) * scale,
    }),
    /** Returns the centre after the map has been dragged by `x` and `y` pixels. */
    getDraggedCenter: (x: number, y: number): Coordinates => ({
      lat: region.lat + y / scale,
      lng: region.lng - x / (LNG_RATIO * scale),
    }),
  };
}

/** An invented street grid, the Nile at about its real position, and the route. */
export function MapDrawing({ projection, route }: { projection: Projection; route: Coordinates[] }) {
  const patternId = useId();
  const { scale, toPixel } = projection;
  const origin = toPixel(CAIRO_CENTER);
  const block = BLOCK_DEGREES * scale * 2 ** Math.round(Math.log2(BLOCK_TARGET_PIXELS / (BLOCK_DEGREES * scale)));
  const tile = block * 4;
  const drawCross = (offset: number) => `M${offset} 0v${tile}M0 ${offset}h${tile}`;
  const formatPoints = (points: Coordinates[]) =>
    points
      .map(toPixel)
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  const lineProps = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' } as const;

  return (
    <Svg width="100%" height="100%" style={{ position: 'absolute', backgroundColor: LAND_COLOR }}>
      <Defs>
        <Pattern
          id={patternId}
          width={tile}
          height={tile}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${origin.x} ${origin.y}) rotate(-4)`}
        >
          <Path d={drawCross(block * 0.2)} stroke={colors.surface} strokeWidth={7} />
          <Path
            d={[1.3, 2.1, 3.2].map((index) => drawCross(block * index)).join('')}
            stroke={colors.surface}
            strokeWidth={3}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      {NILE_CHANNELS.map(({ widthDegrees, points }) => (
        <Polyline
          key={widthDegrees}
          points={formatPoints(points.map(([lat, lng]) => ({ lat, lng })))}
          stroke={WATER_COLOR}
          strokeWidth={widthDegrees * scale}
          {...lineProps}
        />
      ))}
      {route.length > 1 && <Polyline points={formatPoints(route)} stroke={colors.ink} strokeWidth={5} {...lineProps} />}
    </Svg>
  );
}
