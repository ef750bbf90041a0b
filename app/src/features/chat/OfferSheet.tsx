import { offerInputSchema, type OfferInput } from '@shotline/core/chat/schemas';
import type { ConversationListing } from '@shotline/core/chat/types';
import { parsePrice } from '@shotline/core/money/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/form/fields';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/Sheet';
import { ListingCover } from '@/features/listings/ListingCover';
import { formatListingPrice } from '@/features/listings/listingText';
import { refinePriceErrors } from '@/features/listings/priceForm';
import { useMakeOffer } from './useOffers';

interface OfferSheetProps {
  conversationId: string;
  listing: ConversationListing;
  onClose(): void;
}

export function OfferSheet({ conversationId, listing, onClose }: OfferSheetProps): ReactNode {
  const { t } = useTranslation();
  const makeOffer = useMakeOffer(conversationId);
  const { currency } = listing;
  return (
    <Sheet
      title={t('chat.offer.make')}
      subtitle={t('chat.offer.askingPrice', { price: formatListingPrice(listing) })}
      leading={<ListingCover listing={listing} className="size-[52px] rounded-input" />}
      onClose={onClose}
    >
      <Form
        initialValues={{ priceCents: '' }}
        schema={offerInputSchema}
        toPayload={({ priceCents }) => ({ priceCents: parsePrice(priceCents, currency), currency })}
        refineErrors={(fieldErrors) => refinePriceErrors(fieldErrors, listing)}
        onSubmit={(input) => makeOffer(input as OfferInput).then(onClose)}
        draftKey={`offer/${conversationId}`}
      >
        <NumberField name="priceCents" label={t('chat.offer.price')} unit={currency} hint={t('chat.offer.hint')} />
        <SubmitButton label={t('chat.offer.send')} />
      </Form>
    </Sheet>
  );
}
