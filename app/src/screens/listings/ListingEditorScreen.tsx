import { listingInputSchema, type ListingInput } from '@shotline/core/listings/schemas';
import type { Listing } from '@shotline/core/listings/types';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorGuard } from '@/components/form/EditorGuard';
import { Form } from '@/components/form/Form';
import { FormScreen } from '@/components/form/FormScreen';
import { ListingFields } from '@/features/listings/ListingFields';
import {
  refineListingErrors,
  toListingFormValues,
  toListingInput,
  type ListingFormValues,
} from '@/features/listings/listingForm';
import { useListingView } from '@/features/listings/useListingView';
import { useAccount } from '@/hooks/useAccount';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { navigateBack } from '@/lib/navigation';
import { useUnitSystem } from '@/stores/preferenceStore';
import { queueListingDraft } from '@/sync/listings/listingOutbox';

function ListingEditor({ listing, isNew }: { listing?: Listing; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const unitSystem = useUnitSystem();
  const { store, createId } = useSyncEngine();

  async function submitListing(input: ListingInput, { photoKeys: photos }: ListingFormValues): Promise<void> {
    const listingId = listing?.id ?? createId();
    await queueListingDraft(store, { listingId, input, photos, isNew });
    if (listing) navigateBack();
    else router.replace(`/listings/${listingId}`);
  }

  return (
    <Form
      initialValues={toListingFormValues(listing, account.countryCode, unitSystem)}
      toPayload={toListingInput}
      schema={listingInputSchema}
      refineErrors={refineListingErrors}
      onSubmit={submitListing}
      draftKey={`listing/${listing?.id ?? 'new'}`}
    >
      <FormScreen
        title={t(listing ? 'listing.actions.edit' : 'listingEditor.newTitle')}
        submitLabel={t(listing ? 'listingEditor.save' : 'listingEditor.publish')}
      >
        <ListingFields />
      </FormScreen>
    </Form>
  );
}

export function NewListingScreen(): ReactNode {
  return <ListingEditor isNew />;
}

export function EditListingScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  const query = useListingView(id);
  return (
    <EditorGuard
      title={t('listing.actions.edit')}
      query={query}
      refusalTitle={t('listingEditor.refusalTitle')}
      getRefusalText={({ sellerId }) => (sellerId === account.id ? null : t('listingEditor.refusalMessage'))}
    >
      {(listing) => <ListingEditor listing={listing} isNew={query.draftEntry?.payload.isNew ?? false} />}
    </EditorGuard>
  );
}
