import { Button, Divider, Group, Popover, Stack } from '@mantine/core';
import { CalendarDays, Check, ChevronDown } from 'lucide-react';

/** A toolbar button that shows `text` and opens a filter's choices, with `aside` beside them. Other props go to the button. */
export function CalendarPopover({ text, aside, isOpen, onOpenChange, children, ...props }) {
  return (
    <Popover
      opened={isOpen}
      onChange={onOpenChange}
      position="bottom-start"
      shadow="md"
      trapFocus
      returnFocus
    >
      <Popover.Target>
        <Button
          variant="default"
          px="md"
          leftSection={<CalendarDays size={16} />}
          rightSection={<ChevronDown size={14} />}
          onClick={() => onOpenChange(!isOpen)}
          {...props}
        >
          {text}
        </Button>
      </Popover.Target>
      <Popover.Dropdown p="sm">
        <Group gap="sm" align="stretch" wrap="nowrap">
          <Stack gap={0} w={184}>
            {children}
          </Stack>
          <Divider orientation="vertical" />
          {aside}
        </Group>
      </Popover.Dropdown>
    </Popover>
  );
}

/** One choice in a CalendarPopover. */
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
