import { Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Equal, Pencil, Plus, TriangleAlert } from 'lucide-react';
import { IconTile } from '../../components/Badge';
import classes from './imports.module.css';

const TILES = [
  { name: 'created', icon: Plus, tone: 'success' },
  { name: 'updated', icon: Pencil, tone: 'info' },
  { name: 'unchanged', icon: Equal, tone: 'neutral' },
  { name: 'rejected', icon: TriangleAlert, tone: 'danger' },
];

/** `tense` is 'planned' before the import and 'done' after it. */
export function CountTiles({ result, tense }) {
  const { t, formatNumber } = useLocale();

  return (
    <ul className={classes.tiles}>
      {TILES.map(({ name, icon, tone }) => (
        <li key={name}>
          <IconTile icon={icon} tone={result[`${name}Count`] > 0 ? tone : 'neutral'} />
          <div>
            <Text size="xl" fw={700}>
              {formatNumber(result[`${name}Count`])}
            </Text>
            <Text size="xs" c="var(--color-text-secondary)">
              {t(`import.counts.${tense}.${name}`)}
            </Text>
          </div>
        </li>
      ))}
    </ul>
  );
}
