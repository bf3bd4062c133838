import { useEffect, useRef, useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { HOME_LINK } from '../../src/utils/links';
import { look } from '../standIns/desk';
import { AirControls, ClockControls } from './AirControls';
import { Inbox } from './Inbox';
import { Options, Panel } from './parts';
import './preview.css';
import type { PreviewChange, PreviewState } from './protocol';
import { Tray } from './Tray';
import { Widgets } from './Widgets';

type Seen = PreviewState & { now: number };

async function exchange(change?: PreviewChange): Promise<Seen> {
  const post = change && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(change),
  };
  const state = (await (await fetch('/dev/state', post)).json()) as PreviewState;
  return { ...state, now: Date.now() + state.clockOffset };
}

function Preview({ first }: { first: Seen }): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [state, setState] = useState(first);
  const [scheme, setScheme] = useState<'light' | 'dark'>('light');
  const [text, setText] = useState('1');
  const [width, setWidth] = useState('390');
  const app = (): Window | null | undefined => frame.current?.contentWindow;

  useEffect(() => {
    const timer = setInterval(() => void exchange().then(setState, () => undefined), 500);
    return () => clearInterval(timer);
  }, []);

  function restart(forget: RegExp): void {
    for (const key of Object.keys(localStorage)) if (forget.test(key)) localStorage.removeItem(key);
    app()?.location.reload();
  }

  function change(wanted: PreviewChange): void {
    void exchange(wanted).then((next) => {
      setState(next);
      // The app never lets older readings replace newer ones, so a new story starts with its cache emptied.
      if (wanted.scenario || next.clockOffset < state.clockOffset) restart(/\\air\//);
      else app()?.phone?.wake(next.clockOffset);
    });
  }

  return (
    <>
      <div className="column">
        <h1>
          <img src="/assets/icon.svg" alt="" /> Kiteday preview
        </h1>
        {state.scenario ? (
          <>
            <AirControls scenario={state.scenario} onChange={change} />
            <ClockControls now={state.now} onChange={change} />
          </>
        ) : (
          <p className="banner">
            These readings come from the live feed. The scenario and clock controls are off.
          </p>
        )}
        <Panel title="Connection">
          <Options
            label="Connection"
            options={{
              working: 'Working',
              slow: 'Slow',
              stalled: 'Stalled',
              failing: 'Failing',
              portal: 'Wi-Fi sign-in page',
            }}
            value={state.network}
            onChange={(network) => change({ network })}
          />
        </Panel>
        <Panel title="Phone">
          <Options
            label="Look"
            options={{ light: 'Light', dark: 'Dark' }}
            value={scheme}
            onChange={setScheme}
          />
          <Options<string>
            label="Text size"
            options={{ 1: '100% text', 2: '200% text' }}
            value={text}
            onChange={setText}
          />
          <Options<string>
            label="Width"
            options={{ 320: '320 wide', 390: '390 wide' }}
            value={width}
            onChange={setWidth}
          />
          <div className="row">
            <button onClick={() => void app()?.phone?.runBackground()}>Run the background task</button>
            <button onClick={() => restart(/^(kiteday|desk)/)}>Reinstall</button>
          </div>
        </Panel>
      </div>
      <iframe ref={frame} title="Kiteday" src={`/app?text=${text}&look=${scheme}`} width={width} />
      <div className="column">
        <Tray onOpen={() => app()?.phone?.followLink(HOME_LINK)} onPermission={() => change({})} />
        <Inbox mail={state.mail} down={state.mailDown} onDown={(mailDown) => change({ mailDown })} />
        <Widgets snapshot={look('glance')} now={state.now} scheme={scheme} />
      </div>
    </>
  );
}

void exchange().then((first) =>
  createRoot(document.querySelector('#preview') as Element).render(<Preview first={first} />),
);
