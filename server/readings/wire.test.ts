import fc from 'fast-check';
import { parsePage } from './wire';

const timestamp = '2027-01-09T10:00:00+08:00';
const item = (values, more = {}) => ({ timestamp, readings: { pm25_one_hourly: values }, ...more });
const parse = (items, feed = 'pm25') => parsePage(feed, { code: 0, data: { items } }).measurements;

test('takes only the 24-hour PSI from the PSI feed', () => {
  const readings = { pm25_twenty_four_hourly: { east: 30 }, psi_twenty_four_hourly: { east: 73 }, odd: null };
  expect(parse([{ timestamp, readings }], 'psi')).toEqual([{ regionId: 'east', timestamp, value: 73 }]);
  expect(parse([{ timestamp, readings }], 'pm25')).toEqual([]);
});

test('reads regions in any case, and leaves out the national figure', () => {
  expect(parse([item({ national: 50, West: 20 })])).toEqual([{ regionId: 'west', timestamp, value: 20 }]);
});

test.each([null, -1, '', '12', 'NA', false, [], 9999])('%j is a gap, and costs no other value', (gap) => {
  expect(parse([item({ north: gap, east: 0 })])).toEqual([{ regionId: 'east', timestamp, value: 0 }]);
});

test('an hour given twice keeps its later revision, whatever the order or the offset', () => {
  const first = item({ east: 40 }, { updatedTimestamp: '2027-01-09T10:01:00+08:00' });
  const revised = item(
    { east: 60 },
    { timestamp: '2027-01-09T02:00:00Z', updatedTimestamp: '2027-01-09T02:30:00Z' },
  );
  expect(parse([first, revised])).toMatchObject([{ value: 60 }]);
  expect(parse([revised, first])).toMatchObject([{ value: 60 }]);
});

test('a malformed item costs no other', () => {
  const malformed = fc.oneof(
    fc.jsonValue(),
    fc.record({ timestamp: fc.constant(timestamp), readings: fc.jsonValue() }),
  );
  fc.assert(
    fc.property(malformed, (odd) => {
      expect(parse([odd, item({ east: 61 })])).toEqual([{ regionId: 'east', timestamp, value: 61 }]);
    }),
  );
});

test.each([null, [], { items: [{}] }, { code: 4, data: null }])(
  '%j is a failure, not an empty day',
  (body) => {
    expect(() => parsePage('pm25', body)).toThrow('unexpected answer');
  },
);
