import { containsSuspectWord } from './word-filter';

test.each([
  'Scunthorpe',
  'Penistone',
  'Essex',
  'Cockburn Street',
  'Clitheroe Castle',
  'Basilica of Assisi',
  'Offa’s Dyke',
  'Río Negro',
  "Le P'tit Bar",
  'Åbo',
  'Take bus 455',
  'A lay-by off the A55',
  '🌳🌳 Middlesex',
  '',
])('accepts %j', (text) => {
  expect(containsSuspectWord(text)).toBe(false);
});

test.each([
  'What a shit place',
  'FUCKING awful',
  'sh1t',
  'shitty',
  'fuck_you',
  'an asshole',
  '🌳🌳 bitch',
  'the owner is a dick',
  'Scunthorpe is shit',
])('flags %j', (text) => {
  expect(containsSuspectWord(text)).toBe(true);
});
