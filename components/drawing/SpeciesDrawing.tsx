import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, Path } from 'react-native-svg';

import type { DrawingTraits } from '@/domain/species/drawingTraits';
import { useIsPastFirstRender } from '@/hooks/useIsPastFirstRender';

import { buildScene } from './buildScene';
import { GradientDefinition } from './GradientDefinition';
import { PAPER } from './paint';
import type { Gradient, Layer, Shape } from './types';

/** The square that holds the specimens. A frame of another aspect ratio shows more scenery. */
const VIEW_BOX = '-57 -100 114 114';

interface SpeciesDrawingProps {
  traits: DrawingTraits;
  width: number | `${number}%`;
  height: number | `${number}%`;
}

// A virtualised list remounts its rows, so the cache must outlive the component.
const sceneCache = new WeakMap<DrawingTraits, Layer[]>();

function getScene(traits: DrawingTraits): Layer[] {
  const layers = sceneCache.get(traits) ?? buildScene(traits);
  sceneCache.set(traits, layers);
  return layers;
}

/** Returns the distinct gradients of `layers`, keyed by their JSON. */
function collectGradients(layers: Layer[]): Map<string, Gradient> {
  const gradients = new Map<string, Gradient>();
  for (const { fill } of layers.flatMap((layer) => layer.shapes)) {
    if (typeof fill === 'object') gradients.set(JSON.stringify(fill), fill);
  }
  return gradients;
}

/** Hidden from screen readers: the caller supplies the visible and the accessibility label. */
export const SpeciesDrawing = memo(function SpeciesDrawing({
  traits,
  width,
  height,
}: SpeciesDrawingProps) {
  // A scene has dozens of SVG nodes, so it renders after the first frame of its screen.
  const isSceneVisible = useIsPastFirstRender();
  return (
    <Svg width={width} height={height} viewBox={VIEW_BOX} style={styles.paper} aria-hidden>
      {isSceneVisible && <Scene traits={traits} />}
    </Svg>
  );
});

function Scene({ traits }: { traits: DrawingTraits }) {
  const idPrefix = useId();
  const layers = getScene(traits);
  const gradients = collectGradients(layers);
  const gradientKeys = [...gradients.keys()];
  const getGradientId = (key: string) => `${idPrefix}${gradientKeys.indexOf(key)}`;
  const resolveFill = (fill: Shape['fill'] = 'none') =>
    typeof fill === 'string' ? fill : `url(#${getGradientId(JSON.stringify(fill))})`;

  return (
    <>
      <Defs>
        {[...gradients].map(([key, gradient]) => (
          <GradientDefinition key={key} id={getGradientId(key)} gradient={gradient} />
        ))}
      </Defs>
      {layers.map(({ transform, shapes }, layerIndex) => (
        <G key={layerIndex} transform={transform} strokeLinecap="round" strokeLinejoin="round">
          {shapes.map(({ path, fill, stroke, strokeWidth, opacity }, shapeIndex) => (
            <Path
              key={shapeIndex}
              d={path}
              fill={resolveFill(fill)}
              fillOpacity={opacity}
              stroke={stroke}
              strokeWidth={strokeWidth}
              strokeOpacity={opacity}
            />
          ))}
        </G>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: PAPER },
});
