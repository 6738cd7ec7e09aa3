import type { PropsWithChildren } from 'react';

export function Group({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <div className="group">
      <h3>{title}</h3>
      {children}
    </div>
  );
}

export function Toggle({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}) {
  return (
    <label className="setting">
      {label}
      <input type="checkbox" checked={on} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

interface MenuProps<Value extends string> {
  label: string;
  value: Value;
  options: Record<Value, string>;
  onChange(value: Value): void;
}

export function Menu<Value extends string>({ label, value, options, onChange }: MenuProps<Value>) {
  return (
    <label className="setting">
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {Object.entries<string>(options).map(([option, name]) => (
          <option key={option} value={option}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}
