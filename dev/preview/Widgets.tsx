import type { CSSProperties, ReactElement } from 'react';
import type { GlanceEntry, GlanceSnapshot } from '../../src/types/glance';
import type { Scheme } from '../../src/utils/bandLook';
import { glanceEntryAt } from '../../src/utils/glance';
import { translator } from '../../src/utils/translate';
import { Dial, Label } from './WidgetParts';
import './widgets.css';

interface Glance {
  snapshot: GlanceSnapshot;
  entry: GlanceEntry;
  scheme: Scheme;
}

function Heading({ snapshot, entry }: Glance): ReactElement {
  return (
    <div className="glance-heading">
      <Label text={snapshot.region} size={13} bold />
      {entry.warning && (
        <div className="glance-warning">
          <Label text={entry.warning} size={11} bold />
        </div>
      )}
    </div>
  );
}

function Gauge({ snapshot, entry, scheme }: Glance): ReactElement {
  return (
    <>
      <svg className="glance-gauge" viewBox="-60 -59 120 72" textAnchor="middle" fill="currentColor">
        <Dial entry={entry} scheme={scheme} radius={50} sweep={180} />
        <text y={-5} fontSize={31} style={{ fontFamily: 'var(--glance-number)' }}>
          {entry.pm25}
        </text>
        <text y={9} fontSize={10} style={{ fontFamily: 'var(--glance-number)' }}>
          {snapshot.measure}
        </text>
      </svg>
      <Label text={`${entry.mark} ${entry.band}`} size={15} bold />
    </>
  );
}

/** The small widget, and the watch. */
function Small(glance: Glance): ReactElement {
  return (
    <>
      <Heading {...glance} />
      <Gauge {...glance} />
      <Label text={glance.entry.footer} size={12} />
    </>
  );
}

function Medium(glance: Glance): ReactElement {
  const { entry } = glance;
  return (
    <div className="glance-halves">
      <div className="glance-reading">
        <Gauge {...glance} />
      </div>
      <div className="glance-words">
        <Heading {...glance} />
        <Label text={entry.verdict} size={20} bold lines={2} />
        <div>
          {entry.psi && <Label text={entry.psi} size={12} lines={2} />}
          <Label text={entry.updated} size={12} />
        </div>
      </div>
    </div>
  );
}

function Circular({ entry }: Glance): ReactElement {
  return (
    <svg viewBox="-36 -36 72 72" textAnchor="middle" fill="currentColor">
      <Dial entry={entry} radius={29} sweep={250} />
      <text y={6} fontSize={20} style={{ fontFamily: 'var(--glance-number)' }}>
        {entry.lock.circular}
      </text>
      {entry.warning ? (
        <g transform="translate(0 22)">
          <circle r={7} />
          <path d="M0 -4.5V0H-3.5" fill="none" stroke="#27495a" strokeWidth={1.4} strokeLinecap="round" />
        </g>
      ) : (
        <text y={27} fontSize={14}>
          {entry.mark}
        </text>
      )}
    </svg>
  );
}

function Rectangular({ snapshot, entry }: Glance): ReactElement {
  return (
    <>
      <Label text={`${snapshot.region} · ${entry.warning ?? snapshot.measure}`} size={13} bold />
      <Label text={entry.lock.rectangular} size={18} bold />
      <Label text={entry.footer} size={13} />
    </>
  );
}

function Inline({ entry }: Glance): ReactElement {
  return <>{entry.lock.inline}</>;
}

const FAMILIES = {
  medium: Medium,
  small: Small,
  watch: Small,
  inline: Inline,
  circular: Circular,
  rectangular: Rectangular,
};
type Family = keyof typeof FAMILIES;

function Invitation({ family, text }: { family: Family; text: string }): ReactElement {
  if (family === 'inline') return <>{text}</>;
  if (family === 'rectangular') return <Label text={text} size={14} bold lines={3} />;
  return (
    <>
      <svg className="glance-wind" viewBox="0 0 24 24">
        <path d="M2 8h9a2.5 2.5 0 1 0-2.3-3.5M2 12h17a3 3 0 1 0-2.8-4M2 16h12a2.5 2.5 0 1 1-2.3 3.5" />
      </svg>
      {family !== 'circular' && <Label text={text} size={14} bold lines={3} />}
    </>
  );
}

interface WidgetsProps {
  /** Null until the app has published one. */
  snapshot: GlanceSnapshot | null;
  now: number;
  scheme: Scheme;
}

/** A browser's drawing of the native widgets and watch app, at the sizes of a 6.1-inch iPhone. */
export function Widgets({ snapshot, now, scheme }: WidgetsProps): ReactElement {
  const entry = snapshot && glanceEntryAt(snapshot, now);

  function draw(family: Family): ReactElement {
    const Layout = FAMILIES[family];
    const look = family === 'watch' ? 'dark' : scheme;
    const key = family === 'watch' ? 'watchInvitation' : 'invitation';
    const invitation = snapshot?.[key] ?? translator('en')(`glance.${key}`);
    const style = {
      '--glance-background': entry?.background[look],
      '--glance-foreground': entry?.foreground[look],
      '--glance-regular': snapshot?.fonts.regular,
      '--glance-bold': snapshot?.fonts.bold,
      '--glance-number': snapshot?.fonts.number,
    } as CSSProperties;
    return (
      <div
        role="img"
        aria-label={entry?.spoken ?? invitation}
        lang={snapshot?.language}
        className={`glance glance-${family} glance-${look}`}
        style={style}
      >
        {entry ? (
          <Layout snapshot={snapshot} entry={entry} scheme={look} />
        ) : (
          <Invitation family={family} text={invitation} />
        )}
      </div>
    );
  }

  return (
    <section className="glances" aria-label="Preview of the widgets and watch">
      <p className="glances-wide">
        A preview, drawn by the browser from the snapshot that the app publishes. Phones and watches draw it
        in native code.
      </p>
      <figure className="glances-wide">
        {draw('medium')}
        <figcaption>Medium widget</figcaption>
      </figure>
      <figure>
        {draw('small')}
        <figcaption>Small widget</figcaption>
      </figure>
      <figure>
        {draw('watch')}
        <figcaption>Watch</figcaption>
      </figure>
      <figure className="glances-wide">
        <div className="glances-lock">
          {draw('inline')}
          {draw('circular')}
          {draw('rectangular')}
        </div>
        <figcaption>Lock screen: inline, circular and rectangular</figcaption>
      </figure>
    </section>
  );
}
