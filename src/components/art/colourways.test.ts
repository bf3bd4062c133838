import { venues } from '../../../assets/venues.json';
import { lookFor } from './colourways';

it('spreads the catalogue over four colourways, facing both ways', () => {
  const looks = venues.map(({ id }) => JSON.stringify(lookFor(id, 'light')));
  const uses = [...new Set(looks)].map((look) => looks.filter((other) => other === look).length);

  expect(uses).toHaveLength(8);
  expect(Math.max(...uses)).toBeLessThan(venues.length / 3);
});
