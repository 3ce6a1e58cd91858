import {
  formatBearing,
  formatDistance,
  formatInitials,
  formatMonth,
  formatTown,
  getUnitSystem,
  joinDetails,
} from './format';

test.each([
  [4, 'metric', '0 m'],
  [654, 'metric', '650 m'],
  [996, 'metric', '1 km'],
  [2140, 'metric', '2.1 km'],
  [12_345_600, 'metric', '12,346 km'],
  [100, 'imperial', '330 ft'],
  [5000, 'imperial', '3.1 mi'],
] as const)('%d m in %s units reads "%s"', (meters, units, expected) => {
  expect(formatDistance(meters, units)).toBe(expected);
});

test.each([
  ['US', 'imperial'],
  ['PT', 'metric'],
  [null, 'metric'],
])('the region %s uses %s units', (regionCode, expected) => {
  expect(getUnitSystem(regionCode)).toBe(expected);
});

test.each([
  [0, 'north'],
  [359, 'north'],
  [140, 'south-east'],
  [270, 'west'],
])('a bearing of %d° reads "%s"', (degrees, expected) => {
  expect(formatBearing(degrees)).toBe(expected);
});

test('a month shows its year only when that is not the current one', () => {
  jest.useFakeTimers({ now: new Date('2027-06-01') });
  expect(['2027-03', '2026-03'].map(formatMonth)).toEqual(['March', 'March 2026']);
});

test('a distant town reads "near …"', () => {
  expect(formatTown({ city: 'Lisbon', isNearCity: true })).toBe('near Lisbon');
});

test('a right-to-left detail is isolated from its neighbours', () => {
  expect(joinDetails(['القاهرة', false, '300 m'])).toBe('\u2068القاهرة\u2069 · 300 m');
});

test('initials do not split an emoji', () => {
  expect(formatInitials('🌿 ana k')).toBe('🌿A');
});
