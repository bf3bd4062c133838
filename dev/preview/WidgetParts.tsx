import { useLayoutEffect, useRef, type ReactElement } from 'react';
import type { GlanceEntry } from '../../src/types/glance';
import type { Scheme } from '../../src/utils/bandLook';

/** As `minimumScaleFactor` in the Swift views. */
const LEAST_SCALE = 0.5;

interface LabelProps {
  text: string;
  size: number;
  bold?: boolean;
  lines?: number;
}

/** Text that shrinks until it fits its lines, as the native labels do. */
export function Label({ text, size, bold, lines = 1 }: LabelProps): ReactElement {
  const ref = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const fit = (): void => {
      const label = ref.current;
      for (let tried = size; label && tried >= size * LEAST_SCALE; tried -= 0.25) {
        label.style.fontSize = `${tried}px`;
        const used = Math.round(label.clientHeight / parseFloat(getComputedStyle(label).lineHeight));
        if (used <= lines && label.scrollWidth <= label.clientWidth) return;
      }
    };
    fit();
    void document.fonts.ready.then(fit);
  });
  return (
    <div
      ref={ref}
      className={bold ? 'glance-label glance-bold' : 'glance-label'}
      style={{
        whiteSpace: lines === 1 ? 'nowrap' : 'normal',
      }}
    >
      {text}
    </div>
  );
}

interface DialProps {
  entry: GlanceEntry;
  /** Left out on the lock screen, which has one colour and no room for the knob. */
  scheme?: Scheme;
  radius: number;
  /** Degrees, centred on the top. */
  sweep: number;
}

/** The gauge's arcs and knob, around the origin. */
export function Dial({ entry, scheme, radius, sweep }: DialProps): ReactElement {
  const width = radius * 0.18;
  const point = (position: number): string => {
    const angle = ((position - 0.5) * sweep * Math.PI) / 180;
    return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  };
  return (
    <g fill="none" strokeWidth={width} strokeLinecap="round">
      {entry.arcs.map(({ start, end, colour, opacity }) => (
        <path
          key={start}
          d={`M ${point(start)} A ${radius} ${radius} 0 0 1 ${point(end)}`}
          stroke={scheme ? colour[scheme] : 'currentColor'}
          opacity={opacity}
        />
      ))}
      {scheme && entry.position !== undefined && (
        <g transform={`translate(${point(entry.position)})`}>
          <circle r={width * 0.9} fill="currentColor" />
          <circle r={width * 0.55} fill={entry.background[scheme]} />
        </g>
      )}
    </g>
  );
}
