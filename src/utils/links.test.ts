import { aVenue } from '../../test/support/fixtures';
import { directionsUrl, linkedVenueId } from './links';

test.each([
  ['kiteday://venue/bishan-library', 'bishan-library'],
  ['Kiteday://venue/Bishan-Library/?from=chat', 'bishan-library'],
  ['kiteday://venue/', undefined],
  ['kiteday://home', undefined],
])('%s names the venue %s', (url, venueId) => {
  expect(linkedVenueId(url)).toBe(venueId);
});

test('an iPhone gets its directions from Apple Maps', () => {
  expect(directionsUrl(aVenue('Hall'), 'apple')).toBe('https://maps.apple.com/?daddr=1.35%2C103.85');
});
