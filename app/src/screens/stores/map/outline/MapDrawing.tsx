import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text, type TextProps } from 'react-native-svg';
import { LOGO_COLORS, FONT_FAMILY, MAP_COLORS, TYPOGRAPHY } from '../../../../constants/theme';
import { useTheme } from '../../../../context/ThemeContext';
import type { AreaShape, BaseMap, DistanceRing } from './baseMap';
import type { Label, LabelKind } from './labelLayout';
import { getBoxCenter, type Point, type Size } from './viewport';

/** From the middle of a label to its baseline. */
const BASELINE_OFFSET = 4.5;

interface MapDrawingProps {
  size: Size;
  /** Undefined until the outlines have loaded. */
  baseMap: BaseMap | undefined;
  rings: readonly DistanceRing[];
  positionPoint: Point | null;
  labels: readonly Label[];
}

function joinPaths(shapes: readonly AreaShape[]): string {
  return shapes.map(({ path }) => path).join('');
}

function AreaLayer({ baseMap: { states, counties }, size }: { baseMap: BaseMap; size: Size }): ReactElement {
  const { outside, areas, countyLine, stateLine } = MAP_COLORS[useTheme().scheme];
  const filledShapes = counties.length > 0 ? counties : states;
  return (
    <G strokeLinejoin="round">
      <Rect width={size.width} height={size.height} fill={outside} />
      {areas.map((color, index) => (
        <Path
          key={color}
          d={joinPaths(filledShapes.filter(({ colorIndex }) => colorIndex % areas.length === index))}
          fill={color}
        />
      ))}
      <Path
        d={joinPaths(counties)}
        fill="none"
        stroke={countyLine}
        strokeWidth={counties.length > 80 ? 0.75 : 2}
      />
      <Path d={joinPaths(states)} fill="none" stroke={stateLine} strokeWidth={1.25} />
    </G>
  );
}

function MapLabel({ label: { kind, text, box } }: { label: Label }): ReactElement {
  const { scheme, colors } = useTheme();
  const { fontSize } = TYPOGRAPHY.bodySmall;
  const propsByKind: Record<LabelKind, TextProps> = {
    store: {
      fill: colors.textHeading,
      fontFamily: FONT_FAMILY.bold,
      fontSize: TYPOGRAPHY.bodySmall.fontSize,
    },
    ring: { fill: colors.info, fontFamily: FONT_FAMILY.medium, fontSize },
    area: { fill: MAP_COLORS[scheme].areaLabel, fontFamily: FONT_FAMILY.medium, fontSize, letterSpacing: 1 },
  };
  const { x, y } = getBoxCenter(box);
  const textProps: TextProps = { ...propsByKind[kind], x, y: y + BASELINE_OFFSET, textAnchor: 'middle' };
  return (
    <>
      <Text {...textProps} stroke={MAP_COLORS[scheme].land} strokeWidth={3.5} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps}>{text}</Text>
    </>
  );
}

export function MapDrawing({ size, baseMap, rings, positionPoint, labels }: MapDrawingProps): ReactElement {
  const positionColor = MAP_COLORS[useTheme().scheme].position;
  return (
    <Svg aria-hidden width={size.width} height={size.height}>
      {baseMap && <AreaLayer baseMap={baseMap} size={size} />}
      {rings.map(({ path }, index) => (
        <Path
          key={index}
          d={path}
          fill={positionColor}
          fillOpacity={index === 0 ? 0.07 : 0}
          stroke={positionColor}
          strokeOpacity={0.45}
          strokeDasharray="4 4"
        />
      ))}
      {positionPoint && (
        <G fill={positionColor}>
          <Circle cx={positionPoint.x} cy={positionPoint.y} r={15} opacity={0.22} />
          <Circle
            cx={positionPoint.x}
            cy={positionPoint.y}
            r={6.5}
            stroke={LOGO_COLORS.white}
            strokeWidth={2.5}
          />
        </G>
      )}
      {labels.map((label, index) => (
        <MapLabel key={index} label={label} />
      ))}
    </Svg>
  );
}
