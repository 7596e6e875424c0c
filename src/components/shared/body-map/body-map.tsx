import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/shared/use-services';
import {
  getSiteLabel,
  getSiteSide,
  SITE_IDS,
  type BodySide,
  type SiteId,
} from '@/domain/sites/sites';
import { SegmentedControl, type Segment } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { radii } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { BodyDrawing, type SiteAppearance } from './body-drawing';
import { BODY_HEIGHT, BODY_WIDTH, getSiteTargetStyle } from './body-geometry';

const SIDES: readonly Segment<BodySide>[] = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
];

type BodyMapProps = Readonly<{
  selectedSiteId: SiteId | null;
  onSelect: (siteId: SiteId) => void;
  getAppearance: (siteId: SiteId) => SiteAppearance;
  /** What a screen reader says after the site's name. */
  describeSite: (siteId: SiteId) => string;
}>;

export function BodyMap({
  selectedSiteId,
  onSelect,
  getAppearance,
  describeSite,
}: BodyMapProps) {
  const { haptics } = useServices();
  const [side, setSide] = useState<BodySide>(
    selectedSiteId ? getSiteSide(selectedSiteId) : 'front',
  );
  // The arms respond in the front view too and turn the map, so an arm also takes one tap.
  const targetSiteIds = SITE_IDS.filter(
    (siteId) => side === 'front' || getSiteSide(siteId) === 'back',
  );

  function selectSite(siteId: SiteId): void {
    haptics.playSelection();
    setSide(getSiteSide(siteId));
    onSelect(siteId);
  }

  return (
    <>
      <SegmentedControl
        label="Body view"
        segments={SIDES}
        value={side}
        onChange={setSide}
      />
      <View style={styles.map}>
        <BodyDrawing side={side} getAppearance={getAppearance} />
        <Text
          variant="caption"
          color="softText"
          aria-hidden
          style={[styles.sideLabel, styles.leftLabel]}
        >
          Your left
        </Text>
        <Text
          variant="caption"
          color="softText"
          aria-hidden
          style={[styles.sideLabel, styles.rightLabel]}
        >
          Your right
        </Text>
        {targetSiteIds.map((siteId) => (
          <Touchable
            key={siteId}
            label={getSiteLabel(siteId)}
            accessibilityValue={{ text: describeSite(siteId) }}
            isSelected={siteId === selectedSiteId}
            onPress={() => selectSite(siteId)}
            style={[styles.target, getSiteTargetStyle(siteId)]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 310,
    aspectRatio: BODY_WIDTH / BODY_HEIGHT,
  },
  target: { position: 'absolute', borderRadius: radii.sm },
  sideLabel: { position: 'absolute', bottom: '8%', width: '24%' },
  leftLabel: { left: 0 },
  rightLabel: { right: 0, textAlign: 'right' },
});
