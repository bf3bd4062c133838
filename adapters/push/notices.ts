import * as z from '../../src/types/zod.shaken';
import { noticeSchema, type AlertPrefs, type Notice, type NoticeKind } from '../../src/types/alerts';
import type { Language } from '../../src/types/language';
import type { Reading } from '../../src/types/reading';
import type { Services } from '../../src/types/services';
import { meetsThreshold } from '../../src/utils/alerts';
import { bandOf, isAtLeast } from '../../src/utils/bands';
import { wordNotice } from '../../src/utils/noticeText';
import { translator } from '../../src/utils/translate';

const RECENT_KEPT = 10;

/** Puts notices in the tray, and keeps the one that is there true. */
export interface Notices {
  announce(kind: NoticeKind, reading: Reading, language: Language): Promise<Notice>;
  keepTrue(reading: Reading, prefs: AlertPrefs, language: Language): Promise<void>;
  /** Withdraws a recovery notice about a region that is no longer watched, since nothing would correct it. */
  dropUnwatched(prefs: AlertPrefs | null): Promise<void>;
  recent(): Notice[];
}

const idOf = ({ reading }: Notice): string => `air-${reading.regionId}`;

export function createNotices({ tray, store, clock }: Pick<Services, 'tray' | 'store' | 'clock'>): Notices {
  const recent = (): Notice[] => store.read('alerts/recent', z.array(noticeSchema)) ?? [];
  const inTray = (): Notice | undefined => store.read('alerts/inTray', noticeSchema);

  async function show(
    kind: NoticeKind,
    reading: Reading,
    language: Language,
    silent: boolean,
  ): Promise<Notice> {
    const notice = { kind, reading, shownAt: new Date(clock.now()).toISOString() };
    const words = wordNotice(translator(language), notice, clock.utcOffsetMinutes());
    await tray.show({ id: idOf(notice), ...words, silent }, language);
    store.write('alerts/inTray', notice);
    return notice;
  }

  async function withdraw(notice: Notice): Promise<void> {
    await tray.withdraw(idOf(notice));
    store.remove('alerts/inTray');
  }

  return {
    recent,
    async announce(kind, reading, language) {
      const notice = await show(kind, reading, language, false);
      store.write('alerts/recent', [notice, ...recent()].slice(0, RECENT_KEPT));
      return notice;
    },
    async keepTrue(reading, prefs, language) {
      const notice = inTray();
      if (notice?.reading.regionId !== reading.regionId) return;
      const risen = !isAtLeast(bandOf(notice.reading.pm25OneHour), bandOf(reading.pm25OneHour));
      if (notice.kind === 'recovered') {
        if (risen || meetsThreshold(reading, prefs)) await withdraw(notice);
      } else if (risen && (await tray.isShowing(idOf(notice)))) {
        await show('worsened', reading, language, true);
      }
    },
    async dropUnwatched(prefs) {
      const notice = inTray();
      if (notice?.kind === 'recovered' && notice.reading.regionId !== prefs?.regionId) await withdraw(notice);
    },
  };
}
