import React from 'react';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { usePalette } from '../../contexts/PaletteContext';
import { TREND_DAYS, type TrendPoint } from '../../rules/dashboard/trend';
import { textStyles } from '../../styles/tokens';
import type { SnapshotCount } from '../../types/history';
import { strokeOf } from './trendSeries';

const DOT_RADIUS = 3;
/** Half an axis label, so that each grid line meets the middle of its own. */
const MARGIN = textStyles.fine.lineHeight / 2;

interface TrendPlotProps {
  series: { count: SnapshotCount; runs: TrendPoint[][] }[];
  /** The values that get a grid line. */
  ticks: number[];
  width: number;
  height: number;
}

/** The grid and the lines. A day with no known neighbour is a dot. */
const TrendPlot: React.FC<TrendPlotProps> = ({
  series,
  ticks,
  width,
  height,
}) => {
  const palette = usePalette();
  const top = Math.max(...ticks);
  const x = (day: number) =>
    DOT_RADIUS + (day / (TREND_DAYS - 1)) * (width - 2 * DOT_RADIUS);
  const y = (value: number) =>
    MARGIN + (1 - value / top) * (height - 2 * MARGIN);

  function draw(count: SnapshotCount, run: TrendPoint[]) {
    const [first] = run;
    const key = `${count} ${first?.day}`;
    const line = strokeOf(count, palette);
    return first && run.length === 1 ? (
      <Circle
        key={key}
        cx={x(first.day)}
        cy={y(first.value)}
        r={DOT_RADIUS}
        fill={line.stroke}
      />
    ) : (
      <Polyline
        key={key}
        points={run.map(({ day, value }) => `${x(day)},${y(value)}`).join(' ')}
        fill="none"
        {...line}
      />
    );
  }

  return (
    <Svg width={width} height={height}>
      {ticks.map(tick => (
        <Line
          key={tick}
          x2={width}
          y1={y(tick)}
          y2={y(tick)}
          stroke={palette.line}
        />
      ))}
      {/* In reverse, so that the first series lies on top. */}
      {series
        .flatMap(({ count, runs }) => runs.map(run => draw(count, run)))
        .reverse()}
    </Svg>
  );
};

export default TrendPlot;
