import { Group, UnstyledButton } from '@mantine/core';
import classes from './FilterChips.module.css';

/** One choice among `options`, each `{ value, label, count? }`. */
export function FilterChips({ label, options, value, onChange }) {
  return (
    <Group role="group" aria-label={label} gap="sm">
      {options.map((option) => (
        <UnstyledButton
          key={option.label}
          aria-pressed={option.value === value}
          className={classes.chip}
          onClick={() => onChange(option.value)}
        >
          {option.label}
          {option.count !== undefined && <span className={classes.count}>{option.count}</span>}
        </UnstyledButton>
      ))}
    </Group>
  );
}
