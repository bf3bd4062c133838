import { aReading, at } from '../../test/support/fixtures';
import { wordNotice } from './noticeText';
import { translator } from './translate';

test.each([
  [48, 'Children can run and play outside as usual'],
  [128, 'Keep play short and gentle'],
  [230, 'Keep children indoors'],
  [null, 'Open Kiteday for guidance'],
])('a recovery to Normal with a PSI of %s says "%s"', (psi24h, advice) => {
  const reading = aReading(at('14:00'), 50, { psi24h });
  const { body } = wordNotice(
    translator('en'),
    { kind: 'recovered', reading, shownAt: reading.timestamp },
    480,
  );
  expect(body).toContain(advice);
});
