type Props<Value> = {
  label: string;
  value: Value;
  options: readonly Value[];
  formatOption?: (value: Value) => string;
  onChange: (value: Value) => void;
};

export function SelectField<Value>({
  label,
  value,
  options,
  formatOption = String,
  onChange,
}: Props<Value>) {
  return (
    <label>
      {label}
      <select
        value={options.indexOf(value)}
        onChange={event => onChange(options[Number(event.target.value)]!)}
      >
        {options.map((option, index) => (
          <option key={index} value={index}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </label>
  );
}
