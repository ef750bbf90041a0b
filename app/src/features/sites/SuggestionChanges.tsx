import type { Photo } from '@shotline/core/media/photos';
import type { SiteSuggestion } from '@shotline/core/sites/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/Text';
import { PhotoImage } from '@/features/photos/PhotoImage';
import { PhotoViewer } from '@/features/photos/PhotoViewer';
import { SiteChanges, type ChangeSelection } from './SiteChanges';

function SuggestedPhotos({ photos }: { photos: Photo[] }): ReactNode {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map(({ storageKey }, index) => (
        <Pressable
          key={storageKey}
          role="button"
          aria-label={t('photos.open', { position: index + 1, total: photos.length })}
          onPress={() => setViewerIndex(index)}
          className="active:opacity-70"
        >
          <PhotoImage storageKey={storageKey} className="h-24 w-24 rounded-input" />
        </Pressable>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

/** A suggestion's difference from the site, field by field, with its photos. */
export function SuggestionChanges({
  suggestion,
  selection,
}: {
  suggestion: SiteSuggestion;
  selection?: ChangeSelection;
}): ReactNode {
  const { t } = useTranslation();
  if (suggestion.changes.length === 0) return <Text color="textMuted">{t('siteSuggestion.noDifference')}</Text>;
  return (
    <SiteChanges
      changes={suggestion.changes}
      selection={selection}
      photoPreview={<SuggestedPhotos photos={suggestion.photos} />}
    />
  );
}
