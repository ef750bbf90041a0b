import 'leaflet/dist/leaflet.css';
import { MAX_RASTER_ZOOM } from '@shotline/core/geo/mapArchive';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@shotline/core/geo/mercator';
import * as Leaflet from 'leaflet';
import { memo, useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { MapAnnotation, MapShape, MapViewProps } from '@/adapters/mapTypes';

/** Limits panning in latitude only. */
const MAX_BOUNDS = Leaflet.latLngBounds([-85, -36_000], [85, 36_000]);
const SHAPE_OPTIONS = { fillOpacity: 1, weight: 1, smoothFactor: 0.5, interactive: false };

interface LayerProps {
  map: Leaflet.Map;
  /** A multiple of 360. Leaflet repeats only tiles, so other layers are moved to the world copy in view. */
  lngOffset: number;
}

const Shape = memo(function Shape({ map, lngOffset, points, fillColor, strokeColor }: LayerProps & MapShape): null {
  useEffect(() => {
    const positions = points.map(({ lat, lng }) => ({ lat, lng: lng + lngOffset }));
    const options = { ...SHAPE_OPTIONS, fillColor, color: strokeColor, stroke: Boolean(strokeColor) };
    const layer = fillColor ? Leaflet.polygon(positions, options) : Leaflet.polyline(positions, options);
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, lngOffset, points, fillColor, strokeColor]);
  return null;
});

function Annotation({
  map,
  lngOffset,
  lat,
  lng,
  width,
  height,
  zIndex,
  label,
  ...props
}: LayerProps & MapAnnotation): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  const draggable = props.onDragEnd !== undefined;
  const keyboard = props.onPress !== undefined;
  const handlePress = useEffectEvent(() => props.onPress?.());
  const handleDragEnd = useEffectEvent((position: Leaflet.LatLng) => props.onDragEnd?.(position.wrap()));

  useEffect(() => {
    const icon = Leaflet.divIcon({ html: element, iconSize: [width, height], className: '' });
    const options = { icon, draggable, keyboard, interactive: draggable || keyboard, autoPanOnFocus: false };
    const marker = Leaflet.marker([lat, lng + lngOffset], { ...options, zIndexOffset: zIndex * 1000 }).addTo(map);
    marker.on('click', () => handlePress());
    marker.on('keypress', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && handlePress());
    marker.on('dragend', () => handleDragEnd(marker.getLatLng()));
    Object.assign(
      marker.getElement() ?? {},
      label ? { role: keyboard ? 'button' : 'img', ariaLabel: label } : { ariaHidden: 'true' },
    );
    return () => void marker.remove();
  }, [map, element, lngOffset, lat, lng, width, height, zIndex, label, draggable, keyboard]);

  // React renders the content, so members' text is never parsed as HTML.
  return createPortal(<div style={{ display: 'flex', width, height }}>{props.content}</div>, element);
}

export function MapView({ ref, size, shapes, annotations, ...props }: MapViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const [centerLng, setCenterLng] = useState(props.initialCamera.lng);
  const getLngOffset = (lng = 0): number => 360 * Math.round((centerLng - lng) / 360) + 0;

  const handlePress = useEffectEvent((position: Leaflet.LatLng) => props.onPress?.(position.wrap()));
  const handleMoveEnd = useEffectEvent((center: Leaflet.LatLng, zoom: number) => {
    setCenterLng(center.lng);
    props.onCameraChange({ lat: center.lat, lng: center.wrap().lng, zoom });
  });

  const createMap = useEffectEvent((container: HTMLDivElement): Leaflet.Map => {
    const tileLayer = Leaflet.tileLayer('', { maxNativeZoom: MAX_RASTER_ZOOM });
    tileLayer.getTileUrl = ({ x, y, z }) => props.getTileUri(`${z}/${x}/${y}`);
    return Leaflet.map(container, {
      center: props.initialCamera,
      zoom: props.initialCamera.zoom,
      minZoom: MIN_MAP_ZOOM,
      maxZoom: MAX_MAP_ZOOM,
      maxBounds: MAX_BOUNDS,
      maxBoundsViscosity: 1,
      layers: [tileLayer],
      renderer: Leaflet.svg({ padding: 0.5 }),
      keyboard: props.isInteractive,
      zoomAnimation: !matchMedia('(prefers-reduced-motion: reduce)').matches,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
    });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const leafletMap = createMap(containerRef.current);
    leafletMap.on('click', (event) => handlePress(event.latlng));
    leafletMap.on('moveend', () => handleMoveEnd(leafletMap.getCenter(), leafletMap.getZoom()));
    setMap(leafletMap);
    // Leaflet throws when a map is removed during its 250 ms zoom animation.
    return () => void setTimeout(() => leafletMap.remove(), 500);
  }, []);

  useEffect(() => void map?.invalidateSize(), [map, size]);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ lat, lng, zoom }) => void map?.setView([lat, lng + getLngOffset(lng)], zoom),
  }));

  return (
    <>
      <div ref={containerRef} style={{ ...size, position: 'absolute', zIndex: 0, background: 'none' }} />
      {map &&
        shapes.map((shape) => (
          <Shape key={shape.id} {...shape} map={map} lngOffset={getLngOffset(shape.points[0]?.lng)} />
        ))}
      {map &&
        annotations.map((annotation) => (
          <Annotation key={annotation.id} {...annotation} map={map} lngOffset={getLngOffset(annotation.lng)} />
        ))}
    </>
  );
}
