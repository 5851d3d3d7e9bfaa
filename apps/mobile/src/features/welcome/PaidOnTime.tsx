import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../design';

const DAYS = [0, 1, 2].flatMap((week) =>
  [0, 1, 2, 3, 4].map((day) => ({ cx: 64 + day * 18, cy: 56 + week * 17 })),
);

/** A calendar with its due date ticked off. */
export function PaidOnTime(): ReactElement {
  const colors = useColors();
  const round = { strokeLinecap: 'round', strokeLinejoin: 'round', fill: 'none' } as const;
  return (
    <View aria-hidden>
      <Svg width={200} height={124} viewBox="0 0 200 124">
        <Rect x={4} y={34} width={192} height={72} rx={36} fill={colors.primaryTint} />
        <Rect
          x={46}
          y={14}
          width={108}
          height={94}
          rx={14}
          fill={colors.card}
          stroke={colors.primary}
          strokeWidth={3}
        />
        <Path d="M46 40V28a14 14 0 0 1 14-14h80a14 14 0 0 1 14 14v12z" fill={colors.primary} />
        <Path d="M74 6v10M126 6v10" stroke={colors.primary} strokeWidth={6} {...round} />
        {DAYS.map((day) => (
          <Circle key={`${day.cx} ${day.cy}`} {...day} r={3.5} fill={colors.hairline} />
        ))}
        <Circle
          cx={146}
          cy={96}
          r={24}
          fill={colors.primary}
          stroke={colors.page}
          strokeWidth={4}
        />
        <Path d="m136 96 7 7 13-14" stroke={colors.onPrimary} strokeWidth={5} {...round} />
      </Svg>
    </View>
  );
}
