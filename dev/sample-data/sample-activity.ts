import type { VisitContent } from '@domain/schemas/visit';
import type { SampleAccountId } from './sample-accounts';

export interface SampleFollow {
  followerId: SampleAccountId;
  followeeId: SampleAccountId;
}

export interface SampleCollection {
  ownerId: SampleAccountId;
  /** Null for the owner's default collection. */
  custom: { uuid: string; name: string; order: number } | null;
  placeIds: string[];
}

export interface SampleVisit extends VisitContent {
  ownerId: SampleAccountId;
  placeId: string;
  /** "YYYY-MM-DD". */
  date: string;
}

export const SAMPLE_FOLLOWS: SampleFollow[] = [
  { followerId: 'sample-local', followeeId: 'sample-walker' },
  { followerId: 'sample-local', followeeId: 'sample-historian' },
  { followerId: 'sample-local', followeeId: 'sample-rambler' },
  { followerId: 'sample-traveller', followeeId: 'sample-local' },
  { followerId: 'sample-traveller', followeeId: 'sample-rambler' },
  { followerId: 'sample-walker', followeeId: 'sample-local' },
  { followerId: 'sample-historian', followeeId: 'sample-local' },
  { followerId: 'sample-rambler', followeeId: 'sample-traveller' },
];

export const SAMPLE_COLLECTIONS: SampleCollection[] = [
  {
    ownerId: 'sample-local',
    custom: null,
    placeIds: [
      'sample-faro',
      'sample-jardin-japones',
      'sample-lodz-courtyard',
      'sample-kyoto-otagi',
      'sample-tromso-hytte',
      'sample-bohinj',
    ],
  },
  {
    ownerId: 'sample-local',
    custom: { uuid: '00000000-0000-4000-8000-000000000001', name: 'Old town, slowly', order: 1 },
    placeIds: [
      'sample-bacacay',
      'sample-ciudadela',
      'sample-palacio-taranco',
      'sample-plaza-zabala',
      'sample-perez-castellano',
      'sample-escollera',
    ],
  },
  {
    ownerId: 'sample-local',
    custom: { uuid: '00000000-0000-4000-8000-000000000002', name: 'Rainy days', order: 2 },
    placeIds: ['sample-cafe-garua', 'sample-segunda-lectura', 'sample-mercado-agricola', 'sample-miguelete'],
  },
  {
    ownerId: 'sample-local',
    custom: { uuid: '00000000-0000-4000-8000-000000000003', name: 'Out of town', order: 3 },
    placeIds: ['sample-cabo-polonio', 'sample-colonia-suspiros', 'sample-valparaiso-galvez'],
  },
  {
    ownerId: 'sample-traveller',
    custom: null,
    placeIds: ['sample-reus', 'sample-faro', 'sample-bar-sin-cartel', 'sample-punta-brava', 'sample-casa-claraboya'],
  },
  {
    ownerId: 'sample-traveller',
    custom: { uuid: '00000000-0000-4000-8000-000000000005', name: 'A day in the Prado', order: 1 },
    placeIds: ['sample-rosedal', 'sample-jardin-botanico', 'sample-jardin-japones', 'sample-invernadero'],
  },
  { ownerId: 'sample-walker', custom: null, placeIds: ['sample-faro', 'sample-reus', 'sample-lodz-courtyard'] },
  {
    ownerId: 'sample-historian',
    custom: null,
    placeIds: ['sample-reus', 'sample-lodz-courtyard', 'sample-bar-sin-cartel'],
  },
  { ownerId: 'sample-rambler', custom: null, placeIds: ['sample-cabo-polonio', 'sample-punta-brava', 'sample-faro'] },
];

export const SAMPLE_VISITS: SampleVisit[] = [
  {
    ownerId: 'sample-walker',
    placeId: 'sample-faro',
    verdict: 'still_there',
    date: '2026-10-11',
    note: 'The track is full of puddles after rain. Worth the wet shoes.',
  },
  {
    ownerId: 'sample-local',
    placeId: 'sample-faro',
    verdict: 'still_there',
    date: '2026-10-24',
    note: 'Stay until the lamp comes on, then walk back while you can still see the path.',
  },
  {
    ownerId: 'sample-traveller',
    placeId: 'sample-reus',
    verdict: 'still_there',
    date: '2026-11-09',
    note: 'The colours are best in the morning. Somebody’s grandmother told me where to stand.',
  },
  {
    ownerId: 'sample-rambler',
    placeId: 'sample-punta-brava',
    verdict: 'still_there',
    date: '2026-11-15',
    note: 'Took the advice about the jacket and still wished for a second one.',
  },
  {
    ownerId: 'sample-traveller',
    placeId: 'sample-bar-sin-cartel',
    verdict: 'still_there',
    date: '2026-11-10',
    note: 'Sat by the record player by mistake and worked all night.',
  },
  {
    ownerId: 'sample-local',
    placeId: 'sample-rosedal',
    verdict: 'still_there',
    date: '2026-11-03',
    note: 'In full flower. You can smell it from the bridge.',
  },
  {
    ownerId: 'sample-historian',
    placeId: 'sample-lodz-courtyard',
    verdict: 'still_there',
    date: '2026-10-18',
    note: 'Good even under cloud. People live here, so go quietly.',
  },
  {
    ownerId: 'sample-local',
    placeId: 'sample-la-boya',
    verdict: 'gone',
    date: '2026-12-05',
    note: 'Shutters down and the tables taken away. I hope it is only for the season.',
  },
  {
    ownerId: 'sample-walker',
    placeId: 'sample-tristan-narvaja',
    verdict: 'still_there',
    date: '2026-12-06',
    note: 'Went for tomatoes and came home with a barometer.',
  },
  { ownerId: 'sample-local', placeId: 'sample-ciudadela', verdict: 'still_there', date: '2026-10-07', note: '' },
  {
    ownerId: 'sample-local',
    placeId: 'sample-jardin-japones',
    verdict: null,
    date: '2026-11-21',
    note: 'Come back when the irises are out.',
  },
];
