import { Button, Group, Text } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import { getToneStyle } from './Badge';

/** A tinted message within a page, with an optional action such as Retry. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon: Icon = TriangleAlert,
  actionLabel,
  onAction,
  ...boxProps
}) {
  return (
    <Group role="alert" gap="md" p="md" wrap="nowrap" bdrs={8} style={getToneStyle(tone)} {...boxProps}>
      <Icon size={18} style={{ flex: 'none' }} aria-hidden />
      <Text component="div" flex={1}>
        {title && <Text fw={600}>{title}</Text>}
        {message}
      </Text>
      {onAction && (
        <Button size="xs" variant="default" flex="none" onClick={() => onAction()}>
          {actionLabel}
        </Button>
      )}
    </Group>
  );
}
