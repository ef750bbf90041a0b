import type { MapSize } from '@shotline/core/geo/mercator';
import type { Camera, Coordinates } from '@shotline/core/geo/types';
import type { ReactNode, Ref } from 'react';

/** Returns the URI of a path inside an installed tile set, such as "3/4/2". */
export type TileUriResolver = (path: string) => string;

export interface MapAssetStore {
  readAsset(moduleId: number): Promise<Uint8Array>;
  /** Makes PNG files, by z/x/y path, readable by MapView. */
  installTiles(tileSetName: string, files: Record<string, Uint8Array>): Promise<TileUriResolver>;
}

/** A polygon, or without `fillColor` a line. */
export interface MapShape {
  id: string;
  points: Coordinates[];
  fillColor?: string;
  strokeColor?: string;
}

/** A view that is centred on a position. A change of its appearance must change `id`. */
export interface MapAnnotation extends Coordinates, MapSize {
  id: string;
  content: ReactNode;
  zIndex: number;
  /** The accessible name. Without it the annotation is decorative. */
  label?: string;
  onPress?(): void;
  /** Makes the annotation draggable. */
  onDragEnd?(position: Coordinates): void;
}

export interface MapViewHandle {
  moveCamera(camera: Camera): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  size: MapSize;
  /** `initialCamera`, `getTileUri` and `isInteractive` are read once. */
  initialCamera: Camera;
  getTileUri: TileUriResolver;
  isInteractive: boolean;
  /** Drawn above the tiles, in the order in which they were added. */
  shapes: MapShape[];
  annotations: MapAnnotation[];
  /** Called when a movement ends. */
  onCameraChange(camera: Camera): void;
  onPress?(position: Coordinates): void;
}
