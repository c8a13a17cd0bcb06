// Skia elements in user space. `pixelSize` is the user-space length of one screen pixel.
import {
  DashPathEffect,
  Group,
  Line,
  Picture,
  Points,
  RoundedRect,
} from '@shopify/react-native-skia';
import { useEffect } from 'react';
import {
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { expandRect } from '../geometry/rect.js';
import { colors } from '../ui/theme.js';
import { buildRegionBadges } from './badges.js';
import { recordDisplayList, toSkiaRect } from './skia-renderer.js';
import { useScreenLength } from './worklets/viewport-hooks.js';

const HANDLE_DIAMETER_PX = 17;
const HANDLE_CORE_DIAMETER_PX = 12;
const DASH_PX = [6, 4];
const FLASH_PHASE_DURATION_MS = 320;
// An even count ends transparent.
const FLASH_PHASE_COUNT = 6;

const BOX_STYLES = {
  label: { paddingPx: 3, radiusPx: 3, widthPx: 1.25, fillOpacity: 0.16 },
  region: {
    paddingPx: 0,
    radiusPx: 8,
    widthPx: 1.25,
    fillOpacity: 0.04,
    isDashed: true,
  },
  selectedRegion: { paddingPx: 0, radiusPx: 0, widthPx: 2, fillOpacity: 0.1 },
  selection: {
    paddingPx: 4,
    radiusPx: 4,
    widthPx: 1,
    fillOpacity: 0,
    isDashed: true,
  },
  flash: {
    paddingPx: 8,
    radiusPx: 10,
    widthPx: 3,
    fillOpacity: 0.25,
    color: colors.brand,
  },
};

const toSkiaPoint = ([x, y]) => ({ x, y });

function Dashes({ pixelSize }) {
  return (
    <DashPathEffect intervals={DASH_PX.map(length => length * pixelSize)} />
  );
}

/** `variant` is a key of BOX_STYLES. */
export function HighlightBox({ rect, variant, pixelSize }) {
  const { color = colors.accent, ...style } = BOX_STYLES[variant];
  const rectProps = {
    ...toSkiaRect(expandRect(rect, style.paddingPx * pixelSize)),
    r: style.radiusPx * pixelSize,
    color,
  };
  return (
    <>
      <RoundedRect {...rectProps} opacity={style.fillOpacity} />
      <RoundedRect
        {...rectProps}
        style="stroke"
        strokeWidth={style.widthPx * pixelSize}
      >
        {style.isDashed && <Dashes pixelSize={pixelSize} />}
      </RoundedRect>
    </>
  );
}

export function ScaleRegions({ regions, page, pixelSize }) {
  const badges = buildRegionBadges({ regions, page, pixelSize });
  return (
    <>
      {regions.map(({ rect, isSelected }, index) => (
        <HighlightBox
          key={index}
          rect={rect}
          variant={isSelected ? 'selectedRegion' : 'region'}
          pixelSize={pixelSize}
        />
      ))}
      <Picture picture={recordDisplayList(badges, page.cropBox)} />
    </>
  );
}

export function GuideLine({ points, color, pixelSize }) {
  return (
    <Line
      p1={toSkiaPoint(points[0])}
      p2={toSkiaPoint(points[1])}
      color={color}
      style="stroke"
      strokeWidth={1.5 * pixelSize}
    >
      <Dashes pixelSize={pixelSize} />
    </Line>
  );
}

/** Handles keep their screen size during a pinch too. */
export function Handles({ points, liveViewport }) {
  const diameter = useScreenLength(liveViewport, HANDLE_DIAMETER_PX);
  const coreDiameter = useScreenLength(liveViewport, HANDLE_CORE_DIAMETER_PX);
  const pointProps = {
    points: points.map(toSkiaPoint),
    mode: 'points',
    style: 'stroke',
    strokeCap: 'round',
  };
  return (
    <>
      <Points {...pointProps} color={colors.accent} strokeWidth={diameter} />
      <Points
        {...pointProps}
        color={colors.surface}
        strokeWidth={coreDiameter}
      />
    </>
  );
}

/** Pulses around `flash.rect` each time `flash` changes. A fade is not motion, so Reduce Motion keeps it. */
export function Flash({ flash, pixelSize }) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    const reduceMotion = ReduceMotion.Never;
    const fadeIn = withTiming(1, {
      duration: FLASH_PHASE_DURATION_MS,
      reduceMotion,
    });
    opacity.set(0);
    opacity.set(
      withRepeat(fadeIn, FLASH_PHASE_COUNT, true, undefined, reduceMotion),
    );
  }, [flash, opacity]);
  return (
    <Group opacity={opacity}>
      <HighlightBox rect={flash.rect} variant="flash" pixelSize={pixelSize} />
    </Group>
  );
}
