import type { MapSize } from '@shotline/core/geo/mercator';
import type { Camera } from '@shotline/core/geo/types';
import { useRef, useState, type RefObject } from 'react';
import type { MapViewHandle } from '@/adapters/mapTypes';

export interface MapController {
  /** Updated when a movement ends. */
  camera: Camera;
  /** Null until the first layout. */
  size: MapSize | null;
  moveCamera(camera: Camera): void;
  /** The remaining members are for MapCanvas. */
  viewRef: RefObject<MapViewHandle | null>;
  setCamera(camera: Camera): void;
  setSize(size: MapSize): void;
}

/** The camera of a MapCanvas. It is kept, and can be moved, while the map is not mounted. */
export function useMapController(initialCamera: Camera): MapController {
  const viewRef = useRef<MapViewHandle>(null);
  const [camera, setCamera] = useState(initialCamera);
  const [size, setSize] = useState<MapSize | null>(null);
  return {
    camera,
    size,
    viewRef,
    setCamera,
    moveCamera: (nextCamera) => (viewRef.current ? viewRef.current.moveCamera(nextCamera) : setCamera(nextCamera)),
    setSize({ width, height }) {
      // A screen below the top of the stack can report an empty layout.
      if (width > 0 && height > 0) setSize({ width, height });
    },
  };
}
