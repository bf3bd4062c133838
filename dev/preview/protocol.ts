import type { Mail } from '../../server/auth/mailer';
import type { RegionId } from '../../src/types/region';
import type { ScenarioId } from '../scenarios';
import type { Network } from '../site';

export interface PreviewState {
  /** Null when the readings come from a real feed. */
  scenario: ScenarioId | null;
  network: Network;
  clockOffset: number;
  mailDown: boolean;
  mail: Mail[];
}

export interface PreviewChange {
  scenario?: ScenarioId;
  value?: { regionId: RegionId; pm25: number };
  network?: Network;
  /** Null returns to the real time. */
  clock?: number | null;
  mailDown?: boolean;
}
