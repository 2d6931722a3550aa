import { Anchor, Stack, Text } from '@mantine/core';
import { ChevronRight } from 'lucide-react';
import { Link } from 'react-router';
import { IconTile } from '../../components/Badge';
import classes from './OverviewPage.module.css';

/** The link in a panel's header. */
export function PanelLink({ to, children }) {
  return (
    <Anchor
      component={Link}
      to={to}
      c="var(--color-text-secondary)"
      fw={500}
      display="flex"
      style={{ alignItems: 'center', gap: 4 }}
    >
      {children}
      <ChevronRight size={14} aria-hidden />
    </Anchor>
  );
}

/** One line of a panel's list, which is a link when it has `to`. `children` stand at its end. */
export function PanelRow({ to, leading, title, detail, children }) {
  const Element = to ? Link : 'div';

  return (
    <Element to={to} className={classes.row}>
      {leading}
      <div className={classes.rowText}>
        <Text fw={600} lineClamp={2}>
          {title}
        </Text>
        <Text c="dimmed" truncate title={detail}>
          {detail}
        </Text>
      </div>
      {children}
    </Element>
  );
}

/** An empty state that fits a small panel. */
export function PanelMessage({ icon, tone, title, message }) {
  return (
    <Stack flex={1} align="center" justify="center" gap="xs" p="lg" ta="center">
      <IconTile icon={icon} tone={tone} />
      <Text mt="xs" size="md" fw={600}>
        {title}
      </Text>
      <Text c="dimmed" maw={280} textWrap="balance">
        {message}
      </Text>
    </Stack>
  );
}
