import { matchesSearch } from '@shotline/core/common/text';
import type { SiteSummary } from '@shotline/core/sites/types';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { ModalScreen } from '@/components/ModalScreen';
import { Overlay } from '@/components/Overlay';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { getLogbook } from '@/sync/dives/logbook';
import { storeKnownSite } from '@/sync/sites/knownSites';
import type { LocalStore } from '@/sync/types';
import { SiteBrowser } from './SiteBrowser';
import { SiteCreationForm } from './SiteCreationForm';

/** `siteId` is null for a typed name. */
interface SiteSelection {
  siteId: string | null;
  siteName: string;
}

const MAX_LOGBOOK_SITE_COUNT = 6;

/** The distinct sites of the member's dives, most recently dived first. */
function listLogbookSites(store: LocalStore): SiteSelection[] {
  const selections = new Map<string, SiteSelection>();
  for (const { siteId, siteName } of getLogbook(store).dives) {
    if (siteName && !selections.has(siteId ?? siteName)) selections.set(siteId ?? siteName, { siteId, siteName });
  }
  return [...selections.values()];
}

/** Picks a site by search, on the map, from the logbook or by a typed name, or creates one. Mount it to open it. */
export function SitePicker({
  allowsTypedName = true,
  onSelect,
  onClose,
}: {
  allowsTypedName?: boolean;
  onSelect(selection: SiteSelection): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const [logbookSites] = useState(() => listLogbookSites(engine.store));
  const [newSiteName, setNewSiteName] = useState<string | null>(null);
  const closeCreationForm = (): void => setNewSiteName(null);

  function selectSite(site: SiteSummary): void {
    storeKnownSite(engine, site);
    onSelect({ siteId: site.id, siteName: site.name });
  }

  function renderShortcuts(searchText: string): ReactNode {
    const name = searchText.trim();
    const matchingSites = logbookSites.filter(
      ({ siteId, siteName }) => (allowsTypedName || siteId !== null) && matchesSearch(siteName, name),
    );
    return (
      <ChipRow>
        {matchingSites.slice(0, MAX_LOGBOOK_SITE_COUNT).map((selection) => (
          <Chip
            key={selection.siteId ?? selection.siteName}
            tone="info"
            icon={BookOpen}
            label={selection.siteName}
            onPress={() => onSelect(selection)}
          />
        ))}
        {name !== '' && allowsTypedName && (
          <Chip
            icon={Pencil}
            label={t('sites.useTypedName', { name })}
            onPress={() => onSelect({ siteId: null, siteName: name })}
          />
        )}
        {name !== '' && <Chip icon={Plus} label={t('sites.addTypedName')} onPress={() => setNewSiteName(name)} />}
      </ChipRow>
    );
  }

  return (
    <>
      <ModalScreen title={t('sites.pickerTitle')} onClose={onClose}>
        <SiteBrowser
          initialMode="list"
          renderListHeader={renderShortcuts}
          onSelect={selectSite}
          onCreate={() => setNewSiteName('')}
        />
      </ModalScreen>
      {newSiteName !== null && (
        <Overlay title={t('siteEditor.newTitle')} onClose={closeCreationForm}>
          <SiteCreationForm
            initialName={newSiteName}
            leading={<IconButton icon={X} label={t('common.close')} onPress={closeCreationForm} />}
            onDone={selectSite}
          />
        </Overlay>
      )}
    </>
  );
}
