import type { ReactNode } from 'react';

export function Panel({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section className="panel" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface OptionsProps<T extends string> {
  label: string;
  options: Record<T, string>;
  value: NoInfer<T>;
  onChange: (value: NoInfer<T>) => void;
}

export function Options<T extends string>({ label, options, value, onChange }: OptionsProps<T>): ReactNode {
  return (
    <div className="row" role="group" aria-label={label}>
      {(Object.keys(options) as T[]).map((option) => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {options[option]}
        </button>
      ))}
    </div>
  );
}
