import type { Conversation, Offer, OfferAction, OfferState } from '@shotline/core/chat/types';
import { formatPrice } from '@shotline/core/money/money';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tones';
import { getMemberName } from '@/features/members/memberText';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { cn } from '@/lib/classNames';
import { confirmAction } from '@/stores/feedbackStore';
import { canNegotiate } from './negotiation';
import { useOfferAction } from './useOffers';

const STATE_TONES: Record<OfferState, Tone> = {
  open: 'warning',
  accepted: 'success',
  declined: 'error',
  withdrawn: 'info',
  replaced: 'info',
  expired: 'info',
};

interface OfferCardProps {
  offer: Offer;
  conversation: Conversation;
  isOwn: boolean;
  onCounter(): void;
}

function OfferActions({ offer, conversation, isOwn, onCounter }: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, variables: pendingAction } = useOfferAction(offer.id);

  async function confirmOfferAction(action: OfferAction): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`chat.offer.${action}.title`, { price: formatPrice(offer.priceCents, offer.currency) }),
      message:
        action === 'accept' && conversation.role === 'buyer'
          ? t('chat.offer.accept.buyerMessage')
          : t(`chat.offer.${action}.message`, { name: getMemberName(conversation.otherMember) }),
      confirmLabel: t(`chat.offer.${action}.action`),
      isDestructive: action !== 'accept',
    });
    if (isConfirmed) mutate(action);
  }

  function renderButton(action: OfferAction): ReactNode {
    return (
      <Button
        label={t(`chat.offer.${action}.action`)}
        size="small"
        variant={action === 'accept' ? 'primary' : 'secondary'}
        className={action === 'accept' ? 'w-full' : 'grow'}
        isLoading={isPending && pendingAction === action}
        isDisabled={isPending}
        onPress={() => void confirmOfferAction(action)}
      />
    );
  }

  if (!canNegotiate(conversation)) return <Text variant="caption">{t('chat.offer.onHold')}</Text>;
  if (isOwn) return renderButton('withdraw');
  return (
    <View className="flex-row flex-wrap gap-2">
      {renderButton('accept')}
      {renderButton('decline')}
      <Button label={t('chat.offer.counter')} size="small" variant="secondary" className="grow" onPress={onCounter} />
    </View>
  );
}

export function OfferCard(props: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  const { offer, conversation, isOwn } = props;
  const { isLargeText } = useWindowLayout();
  const { state } = offer;
  const title = isOwn ? t('chat.offer.own') : t('chat.offer.other', { name: getMemberName(conversation.otherMember) });
  const priceText = formatPrice(offer.priceCents, offer.currency);
  const isVoid = state !== 'open' && state !== 'accepted';
  return (
    <View
      role="group"
      aria-label={`${title}: ${priceText}`}
      className={cn(isLargeText ? 'w-full' : 'w-[230px]', isOwn ? 'self-end' : 'self-start')}
    >
      <Card className="gap-2.5 py-3">
        <View className="gap-0.5">
          <Text variant="caption" numberOfLines={1}>
            {title}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text
              variant="title"
              color={isVoid ? 'textMuted' : 'text'}
              className={cn('shrink', isVoid && 'line-through')}
            >
              {priceText}
            </Text>
            <Badge
              label={t(`chat.offer.states.${state}`)}
              tone={STATE_TONES[state]}
              icon={state === 'accepted' ? Check : undefined}
            />
          </View>
        </View>
        {state === 'open' && !conversation.isBlockedByViewer && <OfferActions key={offer.id} {...props} />}
      </Card>
    </View>
  );
}
