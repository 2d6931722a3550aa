import { Anchor } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Fragment, useState } from 'react';
import classes from './activity.module.css';
import { ValueChange } from './ValueChange';

const COLLAPSED_LINE_COUNT = 2;

/** describeEvent's `lines` for `event`. A long list starts collapsed. */
export function ChangeList({ event, lines }) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenLineCount = lines.length - COLLAPSED_LINE_COUNT;
  // Hiding a single line behind a button would save no space.
  const isCollapsible = hiddenLineCount > 1;
  const visibleLines = isCollapsible && !isExpanded ? lines.slice(0, COLLAPSED_LINE_COUNT) : lines;
  if (lines.length === 0) return null;

  return (
    <div className={classes.changes}>
      <dl>
        {visibleLines.map((line) => (
          <Fragment key={line.key}>
            <dt>{line.label}</dt>
            <dd>
              <ValueChange event={event} line={line} />
            </dd>
          </Fragment>
        ))}
      </dl>
      {isCollapsible && (
        <Anchor
          component="button"
          size="xs"
          c="var(--color-text-secondary)"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {isExpanded ? t('activity.showLess') : t('activity.showMore', { count: hiddenLineCount })}
        </Anchor>
      )}
    </div>
  );
}
