import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import {
  getSiteSide,
  SITE_IDS,
  type BodySide,
  type SiteId,
} from '@/domain/sites/sites';
import { fontFamilies, type ColorRole } from '@/ui/theme';
import { useColors } from '@/ui/use-theme';

import {
  BODY_HEIGHT,
  BODY_WIDTH,
  DETAIL_PATHS,
  getSiteCenter,
  HALF_BODY_PATH,
  MIRROR_TRANSFORM,
  SITE_SHAPES,
} from './body-geometry';

export type SiteAppearance = Readonly<{
  fill: ColorRole;
  outline: keyof typeof OUTLINES;
  hasCheckMark?: boolean;
  /** A few characters drawn inside the site. */
  badge?: string;
}>;

const OUTLINES = {
  plain: { color: 'outline', width: 1.5, dashes: undefined },
  strong: { color: 'brand', width: 2, dashes: undefined },
  accent: { color: 'accent', width: 3.5, dashes: undefined },
  dashed: { color: 'accent', width: 2.5, dashes: '6 5' },
} as const;

function SiteShape({
  siteId,
  fill,
  outline,
  hasCheckMark,
  badge,
}: SiteAppearance & Readonly<{ siteId: SiteId }>) {
  const colors = useColors();
  const { path, isMirrored } = SITE_SHAPES[siteId];
  const { color, width, dashes } = OUTLINES[outline];
  const { x, y } = getSiteCenter(siteId);
  const contentColor = fill === 'brand' ? colors.onBrand : colors.text;
  return (
    <G>
      <Path
        d={path}
        transform={isMirrored ? MIRROR_TRANSFORM : undefined}
        fill={colors[fill]}
        stroke={colors[color]}
        strokeWidth={width}
        strokeDasharray={dashes}
      />
      {hasCheckMark && (
        <Path
          d={`M${x - 8} ${y}l6 6l11 -13`}
          fill="none"
          stroke={contentColor}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {!!badge && (
        <SvgText
          x={x}
          y={y + 4}
          fill={contentColor}
          fontFamily={fontFamilies.bold}
          fontSize={12}
          textAnchor="middle"
        >
          {badge}
        </SvgText>
      )}
    </G>
  );
}

type BodyDrawingProps = Readonly<{
  side: BodySide;
  getAppearance: (siteId: SiteId) => SiteAppearance;
}>;

export function BodyDrawing({ side, getAppearance }: BodyDrawingProps) {
  const colors = useColors();
  // An arm that is least recent is outlined in the front view too, where the caption refers to it.
  const drawnSiteIds = SITE_IDS.filter(
    (siteId) =>
      getSiteSide(siteId) === side ||
      (side === 'front' && getAppearance(siteId).outline === 'dashed'),
  );
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${BODY_WIDTH} ${BODY_HEIGHT}`}
      aria-hidden
    >
      <Path d={HALF_BODY_PATH} fill={colors.mutedSurface} />
      <Path
        d={HALF_BODY_PATH}
        fill={colors.mutedSurface}
        transform={MIRROR_TRANSFORM}
      />
      <Path
        d={DETAIL_PATHS[side]}
        fill="none"
        stroke={colors.outline}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {drawnSiteIds.map((siteId) => (
        <SiteShape key={siteId} siteId={siteId} {...getAppearance(siteId)} />
      ))}
    </Svg>
  );
}
