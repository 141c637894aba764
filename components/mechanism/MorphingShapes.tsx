import type { ReactElement } from 'react';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { STROKE_WIDTH } from '../../services/depiction/scene/scene';
import type { Lifetime, Morph, MorphingPath, Sprite, SpriteShape } from '../../services/mechanism/morph';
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

/** Draws `paths`, which share their lifetime and their kind, as one element. */
function MorphingBonds({ paths, progress, colors }: MorphProps & { paths: readonly MorphingPath[] }): ReactElement {
  const [{ lifetime, isWedge }] = paths;
  const animatedProps = useAnimatedProps(() => {
    const fraction = progress.get();
    const outlines = paths.map(({ start, end }) => {
      const corners = start.map(
        ({ x, y }, index) =>
          `${interpolateCoordinate(x, end[index].x, fraction)} ${interpolateCoordinate(y, end[index].y, fraction)}`,
      );
      return `M${corners.join('L')}${isWedge ? 'Z' : ''}`;
    });
    return { d: outlines.join(''), opacity: getOpacity(lifetime, fraction) };
  });
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill={isWedge ? colors.ink : 'none'}
      stroke={colors.ink}
      strokeWidth={(STROKE_WIDTH * SVG_SCALE) / (isWedge ? 2 : 1)}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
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
  const { lifetime, startOffset, endOffset } = sprite;
  const animatedProps = useAnimatedProps(() => ({
    opacity: getOpacity(lifetime, progress.get()),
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

/** The bonds, labels, charges and electrons of a step, on their way from the reactants to the products. */
export function MorphingShapes({ morph, ...morphProps }: MorphProps & { morph: Morph }): ReactElement {
  const pathGroups = LIFETIMES.flatMap((lifetime) =>
    [false, true].map((isWedge) =>
      morph.paths.filter((path) => path.lifetime === lifetime && path.isWedge === isWedge),
    ),
  );
  return (
    <G>
      {pathGroups.map(
        (paths, index) => paths.length > 0 && <MorphingBonds key={index} paths={paths} {...morphProps} />,
      )}
      {morph.sprites.map((sprite, index) => (
        <MovingSprite key={index} sprite={sprite} {...morphProps} />
      ))}
    </G>
  );
}
