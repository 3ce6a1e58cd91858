import { placeContentSchema, tagSchema, tagsSchema } from './place';

const CONTENT = {
  title: 'Łódź Courtyard',
  story: 'A quiet yard behind the old mill.',
  category: 'corner',
  tags: ['quiet'],
  lat: 51.77,
  lng: 19.46,
  city: 'Łódź',
  isNearCity: false,
  area: '',
  country: 'PL',
};

describe('tagSchema', () => {
  it.each(['Street Art', ' #street  art', '# #Street\nart', '\u200B#street art'])(
    'reads %j as "street art"',
    (text) => {
      expect(tagSchema.parse(text)).toBe('street art');
    },
  );

  it('rejects a hash sign alone', () => {
    expect(tagSchema.safeParse('#').success).toBe(false);
  });
});

describe('tagsSchema', () => {
  it('removes duplicates before it counts', () => {
    expect(tagsSchema.parse(['a', '#A', 'b', 'c', 'd', 'e'])).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  it('rejects six distinct tags', () => {
    expect(tagsSchema.safeParse(['a', 'b', 'c', 'd', 'e', 'f']).error?.issues[0].message).toContain('at most 5');
  });
});

describe('placeContentSchema', () => {
  it('keeps only the fields that an owner enters', () => {
    expect(placeContentSchema.parse({ ...CONTENT, saveCount: 99 })).toEqual(CONTENT);
  });

  it.each([
    ['title', 2, false],
    ['title', 3, true],
    ['title', 80, true],
    ['title', 81, false],
    ['story', 19, false],
    ['story', 20, true],
    ['story', 1000, true],
    ['story', 1001, false],
  ])('for a %s of %d emoji succeeds: %s', (field, length, expected) => {
    expect(placeContentSchema.safeParse({ ...CONTENT, [field]: '🌲'.repeat(length) }).success).toBe(expected);
  });

  it.each([
    ['category', 'museum'],
    ['country', 'pl'],
    ['lat', 86],
  ])('reports %s when it is %j', (field, value) => {
    expect(placeContentSchema.safeParse({ ...CONTENT, [field]: value }).error?.issues).toMatchObject([
      { path: [field] },
    ]);
  });
});
