import type { ReactElement } from 'react';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import { G, Path, type PathProps } from 'react-native-svg';

import { STROKE_WIDTH } from '../../services/depiction/scene/scene';
import {
  isStaticPath,
  isStationarySprite,
  type Lifetime,
  type Morph,
  type MorphingPath,
  type Sprite,
  type SpriteShape,
} from '../../services/mechanism/morph';
import { getEasedFraction } from '../../services/mechanism/timeline';
import { ChargeSymbol, SceneText } from '../molecule/SceneShapes';
import { SVG_SCALE } from '../molecule/svgPaths';
import { ElectronDots } from './arrowParts';
import type { FigureColors } from './useFigureColors';

const AnimatedGroup = Animated.createAnimatedComponent(G);
const AnimatedPath = Animated.createAnimatedComponent(Path);

const LIFETIMES: readonly Lifetime[] = ['kept', 'removed', 'added'];

interface MorphProps {
  /** From 0 for the reactants to 1 for the products. */
  progress: DerivedValue<number>;
  colors: FigureColors;
}

function getOpacity(lifetime: Lifetime, progress: number): number {
  'worklet';
  if (lifetime === 'kept') return 1;
  return lifetime === 'added' ? getEasedFraction(progress, 0.25, 0.8) : 1 - getEasedFraction(progress, 0.2, 0.75);
}

function interpolateCoordinate(start: number, end: number, progress: number): number {
  'worklet';
  return Math.round((start + (end - start) * progress) * SVG_SCALE * 10) / 10;
}

function formatPaths(paths: readonly MorphingPath[], progress: number): string {
  'worklet';
  const outlines = paths.map(({ start, end, isWedge }) => {
    const corners = start.map(
      ({ x, y }, index) =>
        `${interpolateCoordinate(x, end[index].x, progress)} ${interpolateCoordinate(y, end[index].y, progress)}`,
    );
    return `M${corners.join('L')}${isWedge ? 'Z' : ''}`;
  });
  return outlines.join('');
}

function getBondProps({ isWedge }: MorphingPath, color: string): PathProps {
  return {
    fill: isWedge ? color : 'none',
    stroke: color,
    strokeWidth: (STROKE_WIDTH * SVG_SCALE) / (isWedge ? 2 : 1),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

/** Splits `paths` into the non-empty groups that can each be drawn as one element. */
function groupPaths(paths: readonly MorphingPath[]): MorphingPath[][] {
  return LIFETIMES.flatMap((lifetime) =>
    [false, true].map((isWedge) => paths.filter((path) => path.lifetime === lifetime && path.isWedge === isWedge)),
  ).filter((group) => group.length > 0);
}

function MorphingBonds({ paths, progress, colors }: MorphProps & { paths: readonly MorphingPath[] }): ReactElement {
  const [{ lifetime }] = paths;
  const animatedProps = useAnimatedProps(() => ({
    d: formatPaths(paths, progress.get()),
    opacity: getOpacity(lifetime, progress.get()),
  }));
  return <AnimatedPath animatedProps={animatedProps} {...getBondProps(paths[0], colors.ink)} />;
}

function SpriteContent({ shape, colors }: { shape: SpriteShape; colors: FigureColors }): ReactElement {
  switch (shape.kind) {
    case 'label':
      return <SceneText shape={shape.label} color={colors.getLabelColor(shape.label.element)} />;
    case 'charge':
      return <ChargeSymbol shape={shape.charge} color={colors.ink} />;
    case 'electrons':
      return <ElectronDots electrons={shape.electrons} colors={colors} />;
  }
}

function MovingSprite({ sprite, progress, colors }: MorphProps & { sprite: Sprite }): ReactElement {
  const { startOffset, endOffset } = sprite;
  const animatedProps = useAnimatedProps(() => ({
    transform: [
      { translateX: interpolateCoordinate(startOffset.x, endOffset.x, progress.get()) },
      { translateY: interpolateCoordinate(startOffset.y, endOffset.y, progress.get()) },
    ],
  }));
  return (
    <AnimatedGroup animatedProps={animatedProps}>
      <SpriteContent shape={sprite.shape} colors={colors} />
    </AnimatedGroup>
  );
}

interface SpriteLayerProps extends MorphProps {
  lifetime: Lifetime;
  sprites: readonly Sprite[];
}

/** Fades the sprites of one lifetime together, because Android draws each translucent group into a canvas-sized bitmap. */
function SpriteLayer({ lifetime, sprites, progress, colors }: SpriteLayerProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ opacity: getOpacity(lifetime, progress.get()) }));
  return (
    <AnimatedGroup animatedProps={animatedProps}>
      {sprites.map((sprite, index) =>
        isStationarySprite(sprite) ? (
          <SpriteContent key={index} shape={sprite.shape} colors={colors} />
        ) : (
          <MovingSprite key={index} sprite={sprite} progress={progress} colors={colors} />
        ),
      )}
    </AnimatedGroup>
  );
}

/**
 * The bonds, labels, charges and electrons of a step, on their way from the reactants to the products. Only the shapes
 * that change are computed on each frame.
 */
export function MorphingShapes({ morph, ...morphProps }: MorphProps & { morph: Morph }): ReactElement {
  return (
    <G>
      {groupPaths(morph.paths.filter(isStaticPath)).map((paths, index) => (
        <Path key={index} d={formatPaths(paths, 0)} {...getBondProps(paths[0], morphProps.colors.ink)} />
      ))}
      {groupPaths(morph.paths.filter((path) => !isStaticPath(path))).map((paths, index) => (
        <MorphingBonds key={index} paths={paths} {...morphProps} />
      ))}
      {LIFETIMES.map((lifetime) => (
        <SpriteLayer
          key={lifetime}
          lifetime={lifetime}
          sprites={morph.sprites.filter((sprite) => sprite.lifetime === lifetime)}
          {...morphProps}
        />
      ))}
    </G>
  );
}
