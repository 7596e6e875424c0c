import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

export function PanelSection({
  title,
  children,
}: Readonly<{ title: string; children: ReactNode }>) {
  return (
    <section
      style={{
        padding: 12,
        marginBottom: 12,
        borderRadius: 12,
        background: '#FFFEFB',
        breakInside: 'avoid',
      }}
    >
      <h2 style={{ margin: '0 0 8px', fontSize: 14 }}>{title}</h2>
      <div
        style={{
          display: 'flex',
          flexWrap: 'wrap',
          alignItems: 'center',
          gap: 8,
          overflowWrap: 'anywhere',
        }}
      >
        {children}
      </div>
    </section>
  );
}

export function PanelButton({
  label,
  onClick,
}: Readonly<{ label: string; onClick: () => void }>) {
  return (
    <button type="button" style={{ minHeight: 28 }} onClick={() => onClick()}>
      {label}
    </button>
  );
}

export function PanelOutput({ lines }: Readonly<{ lines: readonly string[] }>) {
  return (
    <pre
      style={{ width: '100%', margin: 0, fontSize: 12, whiteSpace: 'pre-wrap' }}
    >
      {lines.join('\n') || '(none)'}
    </pre>
  );
}

type StateSelectProps<State, Field extends keyof State> = Readonly<{
  state: StoreApi<State>;
  field: Field & string;
  options: readonly State[Field][];
  onChange?: () => void;
}>;

/** Edits one field of a stand-in's state. */
export function StateSelect<State, Field extends keyof State>({
  state,
  field,
  options,
  onChange,
}: StateSelectProps<State, Field>) {
  const value = useStore(state, (current) => current[field]);
  return (
    <label>
      {field}{' '}
      <select
        style={{ minHeight: 28 }}
        value={String(value)}
        onChange={(event) => {
          state.setState((current) => ({
            ...current,
            [field]: options[event.target.selectedIndex],
          }));
          onChange?.();
        }}
      >
        {options.map((option) => (
          <option key={String(option)}>{String(option)}</option>
        ))}
      </select>
    </label>
  );
}
