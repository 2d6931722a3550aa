import { ActionIcon } from '@mantine/core';

/** An icon button in a table's row. */
export function RowAction({ icon: Icon, label, ...props }) {
  return (
    <ActionIcon variant="default" size={32} aria-label={label} title={label} {...props}>
      <Icon size={16} />
    </ActionIcon>
  );
}
