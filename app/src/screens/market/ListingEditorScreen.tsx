import { listingInputSchema, type ListingInput } from '@shotline/core/listings/schemas';
import type { Listing } from '@shotline/core/listings/types';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/form/Form';
import { FormScreen } from '@/components/form/FormScreen';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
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
import { useIsOnline } from '@/stores/connectionStore';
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
  const isOnline = useIsOnline();
  const query = useListingView(id);
  const { data: listing, draftEntry, isFetchedAfterMount } = query;
  if (listing && listing.sellerId !== account.id) return <Redirect href={`/listings/${id}`} />;
  // A form opened on a stale cached version would undo a later edit.
  if (listing && (draftEntry || isFetchedAfterMount || !isOnline)) {
    return <ListingEditor listing={listing} isNew={draftEntry?.payload.isNew ?? false} />;
  }
  return (
    <Screen title={t('listing.actions.edit')}>
      <QueryView query={query}>{() => <Skeleton className="p-4" />}</QueryView>
    </Screen>
  );
}
