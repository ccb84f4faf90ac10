import path from 'node:path';
import { FONTS } from '../../src/shared/theme/typography';
import { listFiles } from './projectFiles';

it('bundles exactly the font families of the theme', () => {
  const bundledFamilies = listFiles('assets/fonts').map(file => path.basename(file, '.ttf'));

  expect(bundledFamilies.sort()).toEqual(Object.values(FONTS).sort());
});
