import { Button, CloseButton, Group, Title } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import classes from './DetailPanel.module.css';

const OVERLAY_SELECTOR = '[role=dialog], [role=menu]';
const MAX_LARGE_TITLE_LENGTH = 30;

function focusElement(element) {
  element?.focus();
}

/** The open record, beside its list. It takes the focus, and Escape closes it unless a dialog is above it. */
export function DetailPanel({ title, badge, menu, footer, onClose, children }) {
  const { t } = useLocale();
  const [openerElement] = useState(() => document.activeElement);

  function closePanel() {
    openerElement?.focus();
    onClose();
  }

  function handleEscape({ target }) {
    // A dialog that this key press closes has already left the document, but still holds the target.
    const isForOverlay = target.closest(OVERLAY_SELECTOR) || document.querySelector(OVERLAY_SELECTOR);
    if (!isForOverlay) closePanel();
  }

  useHotkeys([['Escape', handleEscape]]);

  return (
    <aside
      ref={focusElement}
      tabIndex={-1}
      aria-label={title ?? t('states.loading')}
      className={classes.panel}
    >
      <div className={classes.header}>
        {title && (
          <Title order={2} size={title.length > MAX_LARGE_TITLE_LENGTH ? 'h2' : 'h1'}>
            {title}
          </Title>
        )}
        {badge}
        <Group gap="xs" ml="auto" wrap="nowrap">
          {menu}
          <CloseButton aria-label={t('actions.close')} onClick={closePanel} />
        </Group>
      </div>
      <div tabIndex={0} className={classes.body}>
        {children}
      </div>
      {footer && <div className={classes.footer}>{footer}</div>}
    </aside>
  );
}

/** The footer's action that ends or removes the record. It stands apart, on the left. */
export function DestructiveButton(props) {
  return <Button variant="subtle" px="sm" ml={-8} mr="auto" {...props} />;
}

/** A part of the panel, under a line. */
export function DetailSection({ title, children }) {
  return (
    <div className={classes.section}>
      {title && <Title order={3}>{title}</Title>}
      {children}
    </div>
  );
}

/** Holds DetailRow elements. */
export function DetailList({ children }) {
  return <dl className={classes.list}>{children}</dl>;
}

export function DetailRow({ label, children }) {
  return (
    <>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </>
  );
}
