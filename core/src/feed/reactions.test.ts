import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyLike } from './reactions.ts';

test('after any sequence of presses the viewer counts once or not at all', () => {
  fc.assert(
    fc.property(fc.nat(), fc.array(fc.boolean(), { minLength: 1 }), (otherLikeCount, presses) => {
      const initialReactions = { likeCount: otherLikeCount, commentCount: 3, isLiked: false };
      const isLiked = presses.at(-1);
      expect(presses.reduce(applyLike, initialReactions)).toEqual({
        likeCount: otherLikeCount + (isLiked ? 1 : 0),
        commentCount: 3,
        isLiked,
      });
    }),
  );
});
