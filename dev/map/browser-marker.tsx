import type { MapMarker } from '@/services/contracts/map-view';
import { noop } from 'lodash-es';
import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type CSSProperties, type ReactNode, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

const IMAGE_STYLE: CSSProperties = { display: 'flex' };
const BUTTON_STYLE: CSSProperties = {
  display: 'flex',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
  pointerEvents: 'auto',
};

function createHostMarker(): Marker {
  const element = document.createElement('div');
  element.style.pointerEvents = 'none';
  return new Marker({ element });
}

export function BrowserMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }): ReactNode {
  const { lat, lng, zIndex, accessibilityLabel, onPress } = marker;
  const [host] = useState(createHostMarker);

  useLayoutEffect(() => {
    host.setLngLat({ lat, lng });
    host.getElement().style.setProperty('z-index', String(zIndex));
  }, [host, lat, lng, zIndex]);

  useLayoutEffect(() => {
    host.addTo(map);
    // `addTo` gives the host a generic role and label, which would hide those of the content.
    host.getElement().removeAttribute('role');
    host.getElement().removeAttribute('aria-label');
    return () => void host.remove();
  }, [host, map]);

  // The content is live DOM, so it never needs a redraw.
  const content = marker.renderContent(noop);
  return createPortal(
    onPress ? (
      <button type="button" aria-label={accessibilityLabel} style={BUTTON_STYLE} onClick={() => onPress()}>
        {content}
      </button>
    ) : (
      <div role="img" aria-label={accessibilityLabel} style={IMAGE_STYLE}>
        {content}
      </div>
    ),
    host.getElement(),
  );
}
