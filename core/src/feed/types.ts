import type { Dive } from '../dives/types.ts';
import type { Post } from './posts.ts';
import type { Reactions, ReactionTarget } from './reactions.ts';

export type FeedItem = Reactions & { sharedAt: string } & ({ kind: 'dive'; dive: Dive } | { kind: 'post'; post: Post });

export function getFeedItemTarget(item: FeedItem): ReactionTarget {
  return { targetType: item.kind, targetId: item.kind === 'dive' ? item.dive.id : item.post.id };
}
