import fc from 'fast-check';
import { pointArbitrary } from '../../test/support/geo-arbitraries';
import { containsPoint, getEnclosingBounds, getPointBounds } from './bounds';
import { fitCamera, getCameraBounds } from './camera';

fc.configureGlobal({ seed: 1 });

const PHONE_SIZE = { width: 390, height: 844 };

describe('getCameraBounds', () => {
  it('contains the center', () => {
    fc.assert(
      fc.property(pointArbitrary, fc.nat(20), (center, zoom) => {
        expect(containsPoint(getCameraBounds({ ...center, zoom }, PHONE_SIZE), center)).toBe(true);
      }),
    );
  });

  it('spans all longitudes when the viewport is wider than the world', () => {
    expect(getCameraBounds({ lat: 0, lng: 50, zoom: 0 }, PHONE_SIZE)).toMatchObject({ west: -180, east: 180 });
  });

  it('crosses the antimeridian', () => {
    const bounds = getCameraBounds({ lat: 0, lng: 180, zoom: 2 }, { width: 256, height: 256 });
    expect(bounds).toMatchObject({ west: 135, east: -135 });
  });
});

describe('fitCamera', () => {
  it('shows every point', () => {
    const paddedSize = { width: PHONE_SIZE.width - 1, height: PHONE_SIZE.height - 1 };
    fc.assert(
      fc.property(fc.array(pointArbitrary, { minLength: 1 }), (points) => {
        const visibleBounds = getCameraBounds(fitCamera(getEnclosingBounds(points), paddedSize, 18), PHONE_SIZE);
        expect(points.filter((point) => !containsPoint(visibleBounds, point))).toEqual([]);
      }),
    );
  });

  it('recovers the zoom of a camera from its bounds', () => {
    const bounds = getCameraBounds({ lat: 38.7, lng: -9.1, zoom: 12.5 }, PHONE_SIZE);
    expect(fitCamera(bounds, PHONE_SIZE, 20).zoom).toBeCloseTo(12.5);
  });

  it('uses maxZoom for a single point', () => {
    expect(fitCamera(getPointBounds({ lat: 38.7, lng: -9.1 }), PHONE_SIZE, 16).zoom).toBe(16);
  });

  it.each([0, -40])('returns a finite zoom for a viewport of size %d', (length) => {
    const camera = fitCamera(getPointBounds({ lat: 38.7, lng: -9.1 }), { width: length, height: length }, 16);
    expect(Number.isFinite(camera.zoom)).toBe(true);
  });
});
