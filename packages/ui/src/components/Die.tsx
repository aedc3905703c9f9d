import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import type { DieColor } from '../theme/tokens';
import { useColor } from '../theme/useColor';
import { Icon, type IconComponent } from './Icon';

// In viewBox units: the face is 100 wide, and the edge extends EDGE_DEPTH below it.
const EDGE_DEPTH = 8;
const VIEW_BOX_SIZE = 100 + EDGE_DEPTH;
const VIEW_BOX = `${-EDGE_DEPTH / 2} 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;
const FACE_SHAPE = { width: 100, height: 100, rx: 26 };
const PIP_RADIUS = 8.5;
const PIP_MARGIN = 27;
const PIP_SPACING = 23;

// The cells of a 3 × 3 grid, in row-major order, that hold a pip.
const PIP_CELLS: Record<number, number[]> = {
  1: [4],
  2: [2, 6],
  3: [2, 4, 6],
  4: [0, 2, 6, 8],
  5: [0, 2, 4, 6, 8],
  6: [0, 2, 3, 5, 6, 8],
};

type DieFaceProps =
  /** `pipCount` is an integer from 1 to 6. */
  { pipCount: number; icon?: never } | { icon: IconComponent; pipCount?: never };

type DieProps = DieFaceProps & {
  /** Width and height before rotation. */
  size: number;
  color?: DieColor;
  /** Clockwise, in degrees. */
  rotation?: number;
};

/** A decorative die, hidden from screen readers. */
export function Die({
  pipCount = 0,
  icon,
  size,
  color = 'terracotta',
  rotation = 0,
}: DieProps): ReactElement {
  const faceColor = useColor(`die-${color}-face`);
  const edgeColor = useColor(`die-${color}-edge`);
  const pipColor = useColor(`die-${color}-pip`);
  const faceSize = (size * FACE_SHAPE.height) / VIEW_BOX_SIZE;

  return (
    <View
      aria-hidden
      style={{ width: size, height: size, transform: [{ rotate: `${rotation}deg` }] }}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Rect {...FACE_SHAPE} y={EDGE_DEPTH} fill={edgeColor} />
        <Rect {...FACE_SHAPE} fill={faceColor} />
        {PIP_CELLS[pipCount]?.map(cell => (
          <Circle
            key={cell}
            cx={PIP_MARGIN + (cell % 3) * PIP_SPACING}
            cy={PIP_MARGIN + Math.floor(cell / 3) * PIP_SPACING}
            r={PIP_RADIUS}
            fill={pipColor}
          />
        ))}
      </Svg>
      {icon && (
        <View
          className="absolute top-0 w-full items-center justify-center"
          style={{ height: faceSize }}
        >
          <Icon icon={icon} size={faceSize * 0.54} color={`die-${color}-pip`} strokeWidth={2.25} />
        </View>
      )}
    </View>
  );
}
