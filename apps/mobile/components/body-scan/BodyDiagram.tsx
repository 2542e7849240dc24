import { GIRTH_SITES, type GirthSite } from '@fettle/domain/body-scan';
import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { applyOpacity, colors } from '../../theme.ts';

export const BODY_DIAGRAM_HEIGHT = 216;

// Coordinates are relative to the top of the head.
const FIGURE_HALF_WIDTH = 48;
const LEADER_END_X = 76;
const HALF_OUTLINE =
  'M0 2C7 2 10.5 7 10.5 14C10.5 20 8 24 5.5 27C5 34 8 36 16 38.5C24 40 26 45 27.5 53' +
  'C29 62 31 70 33.5 77C38 86 39 97 41 105C45 110 46 118 43 121C39 122 36 114 35.5 107' +
  'C32 98 27 89 25 80C23 73 21 66 19.5 60C19 68 16 74 16.5 83C17 91 21 98 21 110' +
  'C21 126 17.5 140 16.5 152C19 168 14 186 12.5 202C13 207 18 211 16 214L7 214' +
  'C4.5 212 6 206 6 202C6 188 3 170 5.5 153C4 140 2.5 126 1.5 116Q1 114 0 114';
const SITE_RINGS: Record<GirthSite, { y: number; radius: number }> = {
  chest: { y: 60, radius: 20 },
  waist: { y: 86, radius: 18.5 },
  hip: { y: 106, radius: 22.5 },
};

/** A figure with a ring at each site. Leaders point to three rows of equal height at its right. */
export function BodyDiagram({ hasLeaders = false }: { hasLeaders?: boolean }): ReactNode {
  const width = FIGURE_HALF_WIDTH + (hasLeaders ? LEADER_END_X + 3 : FIGURE_HALF_WIDTH);
  return (
    <Svg
      aria-hidden
      width={width}
      height={BODY_DIAGRAM_HEIGHT}
      viewBox={`${-FIGURE_HALF_WIDTH} 0 ${width} ${BODY_DIAGRAM_HEIGHT}`}
    >
      <G fill={applyOpacity(colors.teal, 0.12)} stroke={applyOpacity(colors.teal, 0.55)}>
        <Path d={HALF_OUTLINE} />
        <Path d={HALF_OUTLINE} transform="scale(-1 1)" />
      </G>
      {GIRTH_SITES.map((site, index) => {
        const { y, radius } = SITE_RINGS[site];
        const rowY = (BODY_DIAGRAM_HEIGHT * (index + 0.5)) / GIRTH_SITES.length;
        return (
          <G key={site} fill="none">
            {hasLeaders && (
              <>
                <Path
                  d={`M${radius} ${y}H${FIGURE_HALF_WIDTH + 2}L${LEADER_END_X} ${rowY}`}
                  stroke={colors.outline}
                  strokeDasharray={[2, 3]}
                />
                <Circle cx={LEADER_END_X} cy={rowY} r={2.5} fill={colors.teal} />
              </>
            )}
            <Ellipse cy={y} rx={radius} ry={4} stroke={colors.teal} strokeWidth={2} />
          </G>
        );
      })}
    </Svg>
  );
}
