import { formatLogbookCsv } from '@shotline/core/dives/logbookCsv';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import type { IconComponent } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { useAccount } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAppServices';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { fetchAccountExport } from '@/services/account';
import { confirmAction } from '@/stores/feedbackStore';
import { useUnitSystem } from '@/stores/preferenceStore';
import { hasPulledLogbook } from '@/sync/dives/divePull';
import { getLogbook } from '@/sync/dives/logbook';
import { getCollection } from '@/sync/localStore';
import { SPECIES_CATALOG_KEY } from '@/sync/species/speciesSyncModule';
import { SettingsRow } from './SettingsRow';
import { countUnsyncedChanges } from './unsyncedChanges';

const FILE_TYPES = {
  csv: { baseName: 'shotline-logbook', mimeType: 'text/csv' },
  json: { baseName: 'shotline-data', mimeType: 'application/json' },
};

interface ExportRowProps {
  extension: keyof typeof FILE_TYPES;
  icon: IconComponent;
  /** Resolves to null when the member cancels. */
  createContent(): Promise<string | null>;
}

function ExportRow({ extension, icon, createContent }: ExportRowProps): ReactNode {
  const { t } = useTranslation();
  const { shareProvider } = useAdapters();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { baseName, mimeType } = FILE_TYPES[extension];
      const name = `${baseName}-${format(new Date(), 'yyyy-MM-dd')}.${extension}`;
      const content = await createContent();
      if (content !== null) await shareProvider.shareFile({ name, mimeType, content });
    },
  });
  return (
    <SettingsRow
      role="button"
      icon={icon}
      title={t(`settings.export.${extension}.title`)}
      subtitle={t(`settings.export.${extension}.subtitle`)}
      trailing={isPending && <Spinner />}
      onPress={() => {
        if (!isPending) mutate();
      }}
    />
  );
}

export function ExportCard({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { priorDiveCount } = useAccount();
  const unitSystem = useUnitSystem();
  const { store } = engine;

  /** Reads the replica, so it works offline and includes unsynced dives. */
  async function createLogbookCsv(): Promise<string> {
    if (!hasPulledLogbook(store.getState())) await engine.pullChanges();
    const catalog = getCollection(store.getState(), 'species').get(SPECIES_CATALOG_KEY);
    const speciesNames = new Map(catalog?.items.map(({ id, commonName }) => [id, commonName]));
    return formatLogbookCsv(getLogbook(store).dives, {
      priorDiveCount,
      unitSystem,
      getColumnLabel: (columnName) => t(`settings.export.columns.${columnName}`),
      getSpeciesName: (speciesId) => speciesNames.get(speciesId) ?? speciesId,
    });
  }

  async function createAccountJson(): Promise<string | null> {
    const count = countUnsyncedChanges(store);
    const isConfirmed =
      count === 0 ||
      (await confirmAction({
        title: t('settings.export.unsyncedTitle'),
        message: t('settings.export.unsynced', { count }),
        confirmLabel: t('settings.export.confirm'),
      }));
    return isConfirmed ? JSON.stringify(await fetchAccountExport(engine.http), null, 2) : null;
  }

  return (
    <Card title={title} className="gap-2">
      <ExportRow extension="csv" icon={FileSpreadsheet} createContent={createLogbookCsv} />
      <ExportRow extension="json" icon={Download} createContent={createAccountJson} />
    </Card>
  );
}
