import type { Coordinates } from '@shotline/core/geo/types';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { getCountryCamera, NEARBY_ZOOM } from './cameras';
import { useMapController, type MapController } from './useMapController';

/** A map reports its initial camera with an error of a few pixels. This is about 7 px, in degrees at zoom 0. */
const CAMERA_TOLERANCE_DEGREES = 10;

/** Starts at `position`, or at the home country and then follows a late `position` unless the member has moved the map. */
export function useHomeMapController(position: Coordinates | null): MapController {
  const homeCamera = getCountryCamera(useAccount().countryCode);
  const positionZoom = Math.max(homeCamera.zoom, NEARBY_ZOOM - 1);
  const controller = useMapController(position ? { ...position, zoom: positionZoom } : homeCamera);

  const followPosition = useEffectEvent((nextPosition: Coordinates) => {
    const { lat, lng, zoom } = controller.camera;
    const offset = Math.hypot(lat - homeCamera.lat, lng - homeCamera.lng) * 2 ** zoom;
    const isAtHome = Math.round(zoom) === homeCamera.zoom && offset < CAMERA_TOLERANCE_DEGREES;
    if (isAtHome) controller.moveCamera({ ...nextPosition, zoom: positionZoom });
  });

  useEffect(() => {
    if (position) followPosition(position);
  }, [position]);

  return controller;
}
