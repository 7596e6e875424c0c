import Svg, { Path } from 'react-native-svg';

type WeekRingProps = Readonly<{
  size: number;
  strokeWidth: number;
  /** One colour per segment, clockwise from the top. */
  segmentColors: readonly string[];
}>;

/** The ring of seven: the countdown and the app's mark. Decorative. */
export function WeekRing({ size, strokeWidth, segmentColors }: WeekRingProps) {
  const radius = (size - strokeWidth) / 2;
  const segmentAngle = (2 * Math.PI) / segmentColors.length;
  const gapAngle = (0.7 * strokeWidth) / radius;

  function formatPoint(angle: number): string {
    return `${size / 2 + radius * Math.sin(angle)} ${size / 2 - radius * Math.cos(angle)}`;
  }

  return (
    <Svg width={size} height={size} aria-hidden>
      {segmentColors.map((color, index) => (
        <Path
          key={index}
          d={`M${formatPoint(index * segmentAngle + gapAngle)} A${radius} ${radius} 0 0 1 ${formatPoint((index + 1) * segmentAngle - gapAngle)}`}
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          fill="none"
        />
      ))}
    </Svg>
  );
}
