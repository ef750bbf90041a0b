import { create } from 'zustand';

const useOverlayStore = create(() => ({ overlayCount: 0 }));

/** Counts an overlay as open until the returned function is called. */
export function registerOverlay(): () => void {
  useOverlayStore.setState(({ overlayCount }) => ({ overlayCount: overlayCount + 1 }));
  return () => useOverlayStore.setState(({ overlayCount }) => ({ overlayCount: overlayCount - 1 }));
}

export function useHasOverlay(): boolean {
  return useOverlayStore((state) => state.overlayCount > 0);
}
