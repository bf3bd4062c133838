import fc from 'fast-check';
import { BAND_KEYS } from '../types/reading';
import { bandOf, gaugePosition, psiLevelOf } from './bands';

test.each([
  [0, 'Normal'],
  [55, 'Normal'],
  [56, 'Elevated'],
  [150, 'Elevated'],
  [151, 'High'],
  [250, 'High'],
  [251, 'VeryHigh'],
  [999, 'VeryHigh'],
])('PM2.5 of %i is %s', (value, band) => {
  expect(bandOf(value)).toBe(band);
});

test.each([
  [0, 'Good'],
  [50, 'Good'],
  [51, 'Moderate'],
  [100, 'Moderate'],
  [101, 'Unhealthy'],
  [200, 'Unhealthy'],
  [201, 'VeryUnhealthy'],
  [300, 'VeryUnhealthy'],
  [301, 'Hazardous'],
])('PSI of %i is %s', (value, level) => {
  expect(psiLevelOf(value)).toBe(level);
});

test("the gauge points into the band's own quarter and never moves back as the air worsens", () => {
  fc.assert(
    fc.property(fc.nat(600), (value) => {
      const position = gaugePosition(value);
      expect(BAND_KEYS[Math.min(3, Math.floor(position * 4))]).toBe(bandOf(value));
      expect(gaugePosition(value + 1)).toBeGreaterThanOrEqual(position);
      expect(position).toBeLessThanOrEqual(1);
    }),
  );
});
