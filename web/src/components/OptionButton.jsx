import { Button } from '@mantine/core';
import { Check } from 'lucide-react';

/** One choice in a filter's popover. */
export function OptionButton({ isSelected, onClick, children }) {
  return (
    <Button
      variant="default"
      bd={0}
      px="sm"
      fw={500}
      justify="space-between"
      rightSection={isSelected ? <Check size={16} /> : <span />}
      aria-pressed={isSelected}
      onClick={onClick}
    >
      {children}
    </Button>
  );
}
