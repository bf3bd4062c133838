import { useState, type ReactNode } from 'react';
import { REGION_IDS, type RegionId } from '../../src/types/region';
import { HOUR, toSingaporeIso } from '../../src/utils/time';
import { SCENARIOS, type ScenarioId } from '../scenarios';
import { Options, Panel } from './parts';
import type { PreviewChange } from './protocol';

interface Controls {
  onChange: (change: PreviewChange) => void;
}

const NAMES = Object.fromEntries(Object.entries(SCENARIOS).map(([id, { name }]) => [id, name]));

export function AirControls({ scenario, onChange }: Controls & { scenario: ScenarioId }): ReactNode {
  const [regionId, setRegionId] = useState<RegionId>('central');
  const [pm25, setPm25] = useState('60');
  return (
    <>
      <p className="banner">
        <strong>Not today's air.</strong> {SCENARIOS[scenario].notice} For live readings, run{' '}
        <code>npm run dev -- --live</code>.
      </p>
      <Panel title="Air">
        <Options
          label="Scenario"
          options={NAMES as Record<ScenarioId, string>}
          value={scenario}
          onChange={(id) => onChange({ scenario: id })}
        />
        <form
          className="row"
          onSubmit={(event) => {
            event.preventDefault();
            onChange({ value: { regionId, pm25: Number(pm25) } });
          }}
        >
          <select
            aria-label="Region"
            value={regionId}
            onChange={({ target }) => setRegionId(target.value as RegionId)}
          >
            {REGION_IDS.map((id) => (
              <option key={id}>{id}</option>
            ))}
          </select>
          <input
            aria-label="PM2.5"
            type="number"
            min={0}
            max={999}
            required
            value={pm25}
            onChange={({ target }) => setPm25(target.value)}
          />
          <button>Set PM2.5</button>
        </form>
      </Panel>
    </>
  );
}

export function ClockControls({ now, onChange }: Controls & { now: number }): ReactNode {
  const shown = toSingaporeIso(now).slice(0, 16);
  const [wanted, setWanted] = useState(shown);
  return (
    <Panel title="Clock">
      <p>{shown.replace('T', ', ')} in Singapore</p>
      <div className="row">
        <button onClick={() => onChange({ clock: now + HOUR })}>+1 hour</button>
        <button onClick={() => onChange({ clock: now + 3 * HOUR })}>+3 hours</button>
        <button onClick={() => onChange({ clock: null })}>Real time</button>
      </div>
      <div className="row">
        <input
          aria-label="Time in Singapore"
          type="datetime-local"
          value={wanted}
          onChange={({ target }) => setWanted(target.value)}
        />
        <button disabled={!wanted} onClick={() => onChange({ clock: Date.parse(`${wanted}+08:00`) })}>
          Set clock
        </button>
      </div>
    </Panel>
  );
}
