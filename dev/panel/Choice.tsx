interface ChoiceProps<Value> {
  label: string;
  value: Value;
  /** Values by the text that stands for them. */
  options: Record<string, Value>;
  onChange(value: Value): void;
}

export default function Choice<Value>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) {
  const names = Object.keys(options);

  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={names.find(name => options[name] === value)}
        onChange={event => onChange(options[event.target.value] as Value)}
      >
        {names.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
