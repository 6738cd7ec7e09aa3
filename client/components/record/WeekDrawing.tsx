import { Fragment } from 'react';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { WeekChart } from '@/domain/record/weekChart';

import { CANVAS, COLUMN, columnX, minuteY, PLOT } from './weekCanvas';

const BAR = 11;
const CARD = { x: 14, y: 98, width: 332, height: 262, rx: 18 };

/** The shapes of the week image: the sunrise line, the grid, and each morning from first ring to up. */
export function WeekDrawing({ chart, unit }: { chart: WeekChart; unit: number }) {
  const y = (minute: number) => minuteY(chart, minute);
  const dawn = chart.days.flatMap(({ sunrise }, day) =>
    sunrise === null ? [] : { x: columnX(day), y: y(sunrise) },
  );
  const [first, last] = [dawn[0], dawn.at(-1)];
  const horizon =
    first && last
      ? [{ ...first, x: first.x - COLUMN / 2 }, ...dawn, { ...last, x: last.x + COLUMN / 2 }]
      : [];
  const ground = [...horizon].reverse().map(({ x }) => ({ x, y: PLOT.bottom }));
  const path = (points: typeof dawn) => points.map((point) => `${point.x},${point.y}`).join(' ');

  return (
    <Svg
      width={CANVAS.width * unit}
      height={CANVAS.height * unit}
      viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
    >
      <Defs>
        <RadialGradient id="week-glow">
          <Stop offset={0} stopColor={colors.orange} stopOpacity={0.36} />
          <Stop offset={1} stopColor={colors.orange} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id="week-daylight" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.orange} stopOpacity={0.34} />
          <Stop offset={1} stopColor={colors.orange} stopOpacity={0.02} />
        </LinearGradient>
        <LinearGradient
          id="week-sky"
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={CARD.y}
          y2={first?.y ?? PLOT.bottom}
        >
          <Stop offset={0} stopColor={colors.night} />
          <Stop offset={1} stopColor={colors.card} />
        </LinearGradient>
      </Defs>
      <Rect width={CANVAS.width} height={CANVAS.height} fill={colors.page} />
      <Circle cx={316} cy={50} r={250} fill="url(#week-glow)" />
      {[52, 92, 136].map((r) => (
        <Circle
          key={r}
          cx={316}
          cy={50}
          r={r}
          fill="none"
          stroke={colors.orange}
          strokeWidth={1.2}
          opacity={13 / r}
        />
      ))}
      <Rect {...CARD} fill="url(#week-sky)" stroke={colors.border} />

      {chart.ticks.map((tick) => (
        <Line
          key={tick}
          x1={PLOT.left}
          x2={PLOT.right}
          y1={y(tick)}
          y2={y(tick)}
          stroke={colors.border}
        />
      ))}
      {first && <Polygon points={path([...horizon, ...ground])} fill="url(#week-daylight)" />}
      {first && (
        <Polyline
          points={path(horizon)}
          fill="none"
          stroke={colors.orange}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}

      {chart.days.map(({ date, spans }, day) => (
        <Fragment key={date}>
          <Line
            x1={columnX(day)}
            x2={columnX(day)}
            y1={PLOT.top}
            y2={PLOT.bottom}
            stroke={colors.text}
            strokeWidth={BAR}
            strokeLinecap="round"
            opacity={0.04}
          />
          {spans.map(({ id, from, to }) =>
            to === null ? (
              <Circle
                key={id}
                cx={columnX(day)}
                cy={y(from)}
                r={BAR / 2 - 0.8}
                fill={colors.card}
                stroke={colors.secondary}
                strokeWidth={1.6}
              />
            ) : (
              <Rect
                key={id}
                x={columnX(day) - BAR / 2}
                y={y(from) - BAR / 2}
                width={BAR}
                height={y(to) - y(from) + BAR}
                rx={BAR / 2}
                fill={colors.green}
                stroke={colors.green}
                strokeWidth={6}
                strokeOpacity={0.18}
              />
            ),
          )}
        </Fragment>
      ))}
    </Svg>
  );
}
