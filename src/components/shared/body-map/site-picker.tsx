import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { FormFieldProps } from '@/components/shared/forms/form-field-props';
import { formatLastUse } from '@/domain/sites/site-usage';
import { getSiteLabel, type SiteId } from '@/domain/sites/sites';
import { useSiteUsage, useToday } from '@/state/views/logbook-views';
import { Card } from '@/ui/card';
import { ErrorText } from '@/ui/error-text';
import { Text } from '@/ui/text';

import type { SiteAppearance } from './body-drawing';
import { BodyMap } from './body-map';

/** The form field for a shot's `SiteId | null`. */
export function SitePicker<Input extends FieldValues, Output>(
  fieldProps: FormFieldProps<Input, Output>,
) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController(fieldProps);
  const selectedSiteId: SiteId | null = value;
  const { lastShots, leastRecentSiteId } = useSiteUsage();
  const today = useToday();

  function getAppearance(siteId: SiteId): SiteAppearance {
    if (siteId === selectedSiteId)
      return { fill: 'brand', outline: 'strong', hasCheckMark: true };
    return {
      fill: 'surface',
      outline: siteId === leastRecentSiteId ? 'dashed' : 'plain',
    };
  }

  function describeSite(siteId: SiteId): string {
    const lastUse = formatLastUse(lastShots.get(siteId), today);
    return lastShots.has(siteId) ? `used ${lastUse}` : lastUse;
  }

  return (
    <Card>
      <ErrorText message={error?.message} />
      <BodyMap
        selectedSiteId={selectedSiteId}
        onSelect={onChange}
        getAppearance={getAppearance}
        describeSite={describeSite}
      />
      <View style={styles.caption}>
        <Text variant="label" isCentered>
          {selectedSiteId
            ? `${getSiteLabel(selectedSiteId)} · ${describeSite(selectedSiteId)}`
            : 'Tap where you injected'}
        </Text>
        {leastRecentSiteId && (
          <Text variant="caption" color="softText" isCentered>
            {`Dashed: least recent, ${getSiteLabel(leastRecentSiteId).toLowerCase()}, ${formatLastUse(lastShots.get(leastRecentSiteId), today)}`}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'center' },
});
