import fc from 'fast-check';
import townFile from '../../assets/towns.json';
import { pointArbitrary } from '../../test/support/geo-arbitraries';
import { placeContentSchema } from '../schemas/place';
import { countRows, readName, readPosition } from './town-file';
import { createTownIndex } from './town-index';

fc.configureGlobal({ seed: 1 });

const { searchTowns, findLocality } = createTownIndex(townFile);
const rowArbitrary = fc.noBias(fc.nat(countRows(townFile) - 1));

describe('searchTowns', () => {
  it.each([
    ['lodz', 'Łódź', 'Poland'],
    ['  ŁÓDŹ! ', 'Łódź', 'Poland'],
    ['da lat', 'Ðà Lạt', 'Vietnam'],
    ['dalat', 'Ðà Lạt', 'Vietnam'],
    ['kadikoy', 'Kadıköy', 'Türkiye'],
    ['aerosk', 'Ærøskøbing', 'Denmark'],
    ['münchen', 'Munich', 'Germany'],
    ['munchen', 'Munich', 'Germany'],
    ['munich', 'Munich', 'Germany'],
    ['lisboa', 'Lisbon', 'Portugal'],
    ['wien', 'Vienna', 'Austria'],
    ['roma', 'Rome', 'Italy'],
    ['Podgorica, Montenegro', 'Podgorica', 'Montenegro'],
    ['paris', 'Paris', 'France'],
    ['paris texas', 'Paris', 'Texas'],
    ['texas paris', 'Paris', 'Texas'],
    ['Paris, TX', 'Paris', 'Texas'],
    ['san jose costa rica', 'San José', 'Costa Rica'],
    ['new york', 'New York City', 'United States'],
    ['nyc', 'New York City', 'United States'],
    ['janeiro rio', 'Rio de Janeiro', 'Brazil'],
    ['st malo', 'Saint-Malo', 'France'],
    ['hallstatt', 'Hallstatt', 'Austria'],
    ['東京', 'Tokyo', 'Japan'],
    ['Москва', 'Moscow', 'Russia'],
    ['กรุงเทพ', 'Bangkok', 'Thailand'],
    ['القاهرة', 'Cairo', 'Egypt'],
  ])('for %j lists the town %s in %s first', (query, name, context) => {
    expect(searchTowns(query, null, 1)).toMatchObject([
      { kind: 'town', name, context: expect.stringContaining(context) },
    ]);
  });

  it.each([
    ['district', 'Alfama', 'Lisbon, Portugal'],
    ['town', 'Munich', 'Bavaria, Germany'],
    ['town', 'Lisbon', 'Portugal'],
    ['region', 'Tuscany', 'Italy'],
    ['region', 'Portugal', ''],
  ])('gives the %s %s the context %j', (kind, name, context) => {
    expect(searchTowns(name, null, 1)).toMatchObject([{ kind, name, context }]);
  });

  it.each([
    ['toscana', 'Tuscany'],
    ['bayern', 'Bavaria'],
    ['catalunya', 'Catalonia'],
    ['aero kommune', 'Ærø Kommune'],
  ])('for %j lists the region %s first', (query, name) => {
    expect(searchTowns(query, null, 1)).toMatchObject([{ kind: 'region', name }]);
  });

  it('returns the position of a town', () => {
    const expectedPosition = { lat: expect.closeTo(-34.903, 2), lng: expect.closeTo(-56.188, 2) };
    expect(searchTowns('montevideo', null, 1)).toMatchObject([expectedPosition]);
  });

  it('lists a nearby town before a better-known one of the same name', () => {
    const maine = { lat: 43.9, lng: -70 };
    expect(searchTowns('portland', maine, 2).map((town) => town.context)).toEqual([
      'Maine, United States',
      'Oregon, United States',
    ]);
  });

  it('lists an exact name before a longer, better-known one', () => {
    expect(searchTowns('par', null, 2).map((town) => town.name)).toEqual(['Par', 'Paris']);
  });

  it.each(['', ' ,.', '🌲', 'zzzzqq', 'lisbon japan'])('returns nothing for %j', (query) => {
    expect(searchTowns(query, null, 5)).toEqual([]);
  });

  it('finds any row by its name from its position', () => {
    fc.assert(
      fc.property(rowArbitrary, (row) => {
        const towns = searchTowns(readName(townFile, row), readPosition(townFile, row), 5);
        expect(towns.map((town) => town.id)).toContain(String(row));
      }),
    );
  });

  it('returns the start of a longer result for a smaller limit', () => {
    fc.assert(
      fc.property(rowArbitrary, fc.option(pointArbitrary), fc.nat(10), (row, near, limit) => {
        const query = readName(townFile, row).slice(0, 3);
        expect(searchTowns(query, near, limit)).toEqual(searchTowns(query, near, 100).slice(0, limit));
      }),
    );
  });
});

describe('findLocality', () => {
  it.each([
    ['Baixa', 'Lisbon', 38.711, -9.138],
    ['Benfica', 'Lisbon', 38.751, -9.202],
    ['Montmartre', 'Paris', 48.8867, 2.343],
    ['Westminster', 'London', 51.4995, -0.1333],
    ['Shibuya', 'Tokyo', 35.66, 139.7],
    ['Times Square', 'New York City', 40.758, -73.985],
    ['Brooklyn', 'New York City', 40.65, -73.95],
    ['Pocitos', 'Montevideo', -34.91, -56.15],
    ['Üsküdar', 'Istanbul', 41.023, 29.015],
    ['Sukhumvit', 'Bangkok', 13.737, 100.56],
  ])('places %s in %s', (_, city, lat, lng) => {
    expect(findLocality({ lat, lng })).toMatchObject({ city, isNearCity: false });
  });

  it.each([
    ['Almada', 38.679, -9.157],
    ['Amadora', 38.754, -9.231],
    ['Versailles', 48.804, 2.13],
    ['Hoboken', 40.744, -74.032],
    ['Santa Monica', 34.017, -118.49],
    ['Yokohama', 35.445, 139.64],
  ])('keeps %s separate from its larger neighbor', (city, lat, lng) => {
    expect(findLocality({ lat, lng })).toMatchObject({ city, isNearCity: false });
  });

  it('names the district and the region', () => {
    expect(findLocality({ lat: 41.889, lng: 12.47 }).area).toBe('Trastevere, Lazio');
  });

  it('marks a point far from its town as near it', () => {
    expect(findLocality({ lat: 44.46, lng: -110.83 })).toMatchObject({ city: 'West Yellowstone', isNearCity: true });
  });

  it('finds a town across the antimeridian', () => {
    const [funafuti] = searchTowns('funafuti', null, 1);
    expect(findLocality({ lat: funafuti.lat, lng: -179.99 }).city).toBe('Funafuti');
  });

  it('names nothing in mid-ocean', () => {
    expect(findLocality({ lat: 30, lng: -40 })).toEqual({ city: '', isNearCity: false, area: '' });
  });

  it('returns fields that the place schema accepts unchanged', () => {
    const localitySchema = placeContentSchema.pick({ city: true, isNearCity: true, area: true });
    fc.assert(
      fc.property(rowArbitrary, (row) => {
        const locality = findLocality(readPosition(townFile, row));
        expect(localitySchema.parse(locality)).toEqual(locality);
      }),
    );
  });
});
