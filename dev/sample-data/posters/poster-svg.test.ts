import { createPosterSvg } from './poster-svg';
import { type SceneName, SCENES } from './scene-catalog';

test('the same seed gives the same poster', () => {
  expect(createPosterSvg('beach', 'first')).toBe(createPosterSvg('beach', 'first'));
});

test('another seed gives another poster', () => {
  expect(createPosterSvg('beach', 'first')).not.toBe(createPosterSvg('beach', 'second'));
});

test('no scene contains an undefined color or coordinate', () => {
  const sceneNames = Object.keys(SCENES) as SceneName[];
  expect(sceneNames.filter((name) => /undefined|NaN/.test(createPosterSvg(name, 'first')))).toEqual([]);
});
