import { closeScreen } from '@/components/navigation/close-screen';
import { useActions } from '@/components/shared/use-actions';
import { getSiteLabel, SITE_IDS, type SiteId } from '@/domain/sites/sites';
import { toggleSite } from '@/state/actions/settings-actions';
import { useSetting } from '@/state/views/logbook-views';
import { ChoiceRow } from '@/ui/choice-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

export function SitesScreen() {
  const { runWithoutUndo } = useActions();
  const enabledSiteIds = useSetting('enabledSiteIds');

  function handleToggle(siteId: SiteId): void {
    if (enabledSiteIds.every((enabledId) => enabledId === siteId))
      showToast('Keep at least one site.');
    else runWithoutUndo(toggleSite(siteId));
  }

  return (
    <Screen title="Sites I use" onBack={closeScreen}>
      <Text color="softText">
        The least-recent line looks only at these. You can still log a shot at
        any site.
      </Text>
      <RowGroup>
        {SITE_IDS.map((siteId) => (
          <ChoiceRow
            key={siteId}
            role="checkbox"
            title={getSiteLabel(siteId)}
            isChecked={enabledSiteIds.includes(siteId)}
            onPress={() => handleToggle(siteId)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
