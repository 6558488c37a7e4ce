import 'maplibre-gl/dist/maplibre-gl.css';
import './markers.css';

import {type GeoJSONSource, Map as MapLibre, setWorkerUrl} from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import {useTextScale} from '@/hooks/useTextScale';

import {type Camera, MAX_ZOOM, MIN_ZOOM, sameView} from '../camera';
import {CAMERA_MOVE_MS, type MapSurfaceProps} from '../surfaceTypes';
import {baseMapStyle, lineData} from './baseMapStyle';
import MarkerPane from './MarkerPane';

setWorkerUrl('/assets/maplibre-gl-worker.mjs');

/** MapLibre's world is 512 px wide at zoom 0, twice Google's. */
const ZOOM_OFFSET = 1;

const viewOf = ({centre, zoom}: Camera) => ({
  center: centre,
  zoom: zoom - ZOOM_OFFSET,
});

export default function BrowserMap({
  label,
  camera,
  onMove,
  line,
  dashed,
  children,
}: MapSurfaceProps) {
  const container = useRef<HTMLDivElement>(null);
  const shown = useRef(camera);
  const [map, setMap] = useState<MapLibre | null>(null);
  const interactive = Boolean(onMove);
  // A route's map lies in a page, which needs the wheel to scroll.
  const inPage = line !== undefined;
  const textScale = useTextScale();

  const reportMove = useEffectEvent((moved: Camera) => {
    shown.current = moved;
    onMove?.(moved);
  });

  useLayoutEffect(() => {
    const created = new MapLibre({
      container: container.current!,
      style: baseMapStyle(textScale),
      ...viewOf(shown.current),
      minZoom: MIN_ZOOM - ZOOM_OFFSET,
      maxZoom: MAX_ZOOM - ZOOM_OFFSET,
      maxPitch: 0,
      interactive,
      scrollZoom: !inPage,
      dragRotate: false,
      attributionControl: false,
      locale: {'Map.Title': label},
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    // A tile that fails leaves a gap, under the markers; the screen already says that it is offline.
    created.on('error', () => {});
    created.on('moveend', ({originalEvent}) => {
      if (originalEvent) {
        const {lat, lng} = created.getCenter();
        reportMove({centre: {lat, lng}, zoom: created.getZoom() + ZOOM_OFFSET});
      }
    });
    setMap(created);
    return () => created.remove();
  }, [interactive, inPage, label, textScale]);

  useEffect(() => {
    if (map && !sameView(shown.current, camera)) {
      shown.current = camera;
      map.easeTo({...viewOf(camera), duration: CAMERA_MOVE_MS});
    }
  }, [map, camera]);

  useEffect(() => {
    const draw = () => {
      map?.getSource<GeoJSONSource>('route')?.setData(lineData(line && [line]));
      map?.getSource<GeoJSONSource>('dashed')?.setData(lineData(dashed));
    };
    draw();
    return map?.on('style.load', draw).unsubscribe;
  }, [map, line, dashed]);

  return (
    <div ref={container} style={{position: 'absolute', inset: 0, zIndex: 0}}>
      {map && <MarkerPane map={map}>{children}</MarkerPane>}
    </div>
  );
}
