import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { LocatedFind } from '@/domain/field/nearbyFinds';
import type { PositionFix } from '@/domain/field/positionFix';
import { containsPixel, projectToPixel, type Viewport } from '@/domain/field/viewport';
import type { Coordinates } from '@/domain/geo/coordinates';
import { buildRingsPath } from '@/domain/geo/projection';
import { useTheme } from '@/hooks/useTheme';

import { CarLine, CarMarker, FindMarker, PositionMarker } from './FieldMarkers';

const OUTLINE_WIDTH = 2.5;

export interface FieldLayers {
  /** The forest's outline; empty when it is not on the device. */
  rings: Coordinates[][];
  finds: LocatedFind[];
  car: Coordinates | null;
  fix: PositionFix | null;
  isFixStale: boolean;
}

export function FieldDrawing({
  viewport,
  rings,
  finds,
  car,
  fix,
  isFixStale,
}: FieldLayers & { viewport: Viewport }) {
  const { t } = useTranslation('field');
  const { colors } = useTheme();
  const { width, height, center, metersPerPixel } = viewport;
  const positionPixel = fix && projectToPixel(fix.coordinates, viewport);
  const carPixel = car && projectToPixel(car, viewport);

  return (
    <View accessible role="img" aria-label={t('map.label')} style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        {rings.length > 0 && (
          <Path
            testID="forest-outline"
            d={buildRingsPath(rings, center)}
            transform={`translate(${width / 2} ${height / 2}) scale(${1 / metersPerPixel})`}
            fill={colors.band.favourable}
            fillOpacity={0.25}
            fillRule="evenodd"
            stroke={colors.band.favourable}
            strokeWidth={OUTLINE_WIDTH * metersPerPixel}
            strokeLinejoin="round"
          />
        )}
        {finds.map(({ entry, coordinates }) => (
          <FindMarker key={entry.id} {...projectToPixel(coordinates, viewport)} />
        ))}
        {positionPixel && carPixel && containsPixel(viewport, positionPixel) && (
          <CarLine start={positionPixel} end={carPixel} viewport={viewport} />
        )}
        {carPixel && <CarMarker {...carPixel} />}
        {fix && <PositionMarker fix={fix} isStale={isFixStale} viewport={viewport} />}
      </Svg>
    </View>
  );
}
