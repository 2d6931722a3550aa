import { Group, Skeleton, Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Link } from 'react-router';
import classes from './Tile.module.css';

/** Up to four tiles side by side, or two in a narrow container. */
export function TileRow({ children }) {
  return <div className={classes.tiles}>{children}</div>;
}

/** A link when it has `to`. Without a `figure`, it shows a skeleton while `query` loads and a dash afterwards. */
export function Tile({ query, to, icon: Icon, title, figure, total, note, isPrimary, ...props }) {
  const { formatNumber } = useLocale();
  const Element = to ? Link : 'div';

  return (
    <Element to={to} className={classes.tile} data-primary={isPrimary || undefined} {...props}>
      <Group justify="space-between" wrap="nowrap">
        <Text size="md" fw={600}>
          {title}
        </Text>
        <Icon size={18} aria-hidden />
      </Group>
      <Group justify="space-between" gap="4px 8px">
        {query.isPending ? (
          <Skeleton w={56} h={32} opacity={0.25} />
        ) : (
          <span className={classes.figure}>
            {typeof figure === 'number' ? formatNumber(figure) : (figure ?? '–')}
            {total !== undefined && <small> / {formatNumber(total)}</small>}
          </span>
        )}
        {note && <span className={classes.note}>{note}</span>}
      </Group>
    </Element>
  );
}
