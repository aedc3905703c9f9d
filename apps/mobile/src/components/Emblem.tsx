import { Icon, useColor } from '@pipstep/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Appearance } from './appearance';

// Outlines in a 100 × 100 box, centred on the origin.
const OUTLINES = {
  circle: 'M0-42A42 42 0 1 1 0 42A42 42 0 1 1 0-42Z',
  hexagon:
    'M-6-42Q0-45 6-42L33-26Q39-23 39-16V16Q39 23 33 26L6 42Q0 45-6 42L-33 26Q-39 23-39 16V-16Q-39-23-33-26Z',
  shield:
    'M-4-42Q0-44 4-42Q18-35 33-34Q38-33 38-28V2Q38 30 3 44Q0 45-3 44Q-38 30-38 2V-28Q-38-33-33-34Q-18-35-4-42Z',
  star: 'M0-45L13-32H32V-13L45 0L32 13V32H13L0 45L-13 32H-32V13L-45 0L-32-13V-32H-13Z',
  flower:
    'M-17-30A18 18 0 0 1 17-30A18 18 0 0 1 35 0A18 18 0 0 1 17 30A18 18 0 0 1-17 30A18 18 0 0 1-35 0A18 18 0 0 1-17-30Z',
};

export type EmblemShape = keyof typeof OUTLINES;

type EmblemProps = Appearance & {
  shape: EmblemShape;
  size: number;
  isLocked?: boolean;
};

/** An embossed medal with a halo, a darker lower edge and an inner ring. Grey when locked. */
export function Emblem({ icon, tone, shape, size, isLocked = false }: EmblemProps): ReactElement {
  const faceColor = useColor(isLocked ? 'inset' : tone);
  const haloColor = useColor(`${tone}-tint`);
  const shadowColor = useColor('die-white-pip');
  const ringColor = useColor(isLocked ? 'outline' : 'accent-foreground');
  const outline = { d: OUTLINES[shape], strokeLinejoin: 'round' } as const;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {!isLocked && <Path {...outline} fill={haloColor} stroke={haloColor} strokeWidth={10} />}
        <Path {...outline} fill={faceColor} />
        <Path {...outline} fill={shadowColor} fillOpacity={isLocked ? 0.1 : 0.28} />
        <Path {...outline} fill={faceColor} transform="translate(0 -2.5) scale(0.96 0.94)" />
        <Path
          {...outline}
          fill="none"
          stroke={ringColor}
          strokeOpacity={0.4}
          strokeWidth={2}
          transform="translate(0 -2.5) scale(0.79 0.77)"
        />
      </Svg>
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ paddingBottom: size * 0.05 }}
      >
        <Icon icon={icon} size={size * 0.38} color={isLocked ? 'neutral' : 'accent-foreground'} />
      </View>
    </View>
  );
}
