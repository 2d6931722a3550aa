.sidebar {
  --sidebar-fill: var(--color-primary-pressed);
  --sidebar-deep-fill: var(--color-primary-deep);
  --sidebar-active-fill: var(--color-on-solid);
  --sidebar-active-text: var(--color-primary-deep);

  display: flex;
  flex: none;
  flex-direction: column;
  width: 224px;
  padding: 0 12px 12px;
  overflow-y: auto;
  background: var(--sidebar-fill);
  color: var(--color-on-solid);
}

[data-mantine-color-scheme='dark'] .sidebar {
  --sidebar-fill: var(--color-card);
  --sidebar-deep-fill: var(--color-slate);
  --sidebar-active-fill: var(--color-primary);
  --sidebar-active-text: var(--color-on-solid);

  border-right: 1px solid var(--color-border);
}

.sidebar :focus-visible {
  outline: 2px solid var(--color-on-solid);
  outline-offset: 2px;
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  height: 64px;
  margin-bottom: 12px;
  padding: 0 6px;
  font-size: var(--mantine-font-size-xl);
  line-height: 1.3;
  font-weight: 700;
}

.group {
  margin-top: 16px;
}

.groupLabel {
  padding: 6px 12px;
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.link {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  height: 40px;
  padding: 0 12px;
  border-radius: 8px;
  color: inherit;
  font-size: var(--mantine-font-size-md);
  font-weight: 500;
  text-decoration: none;
}

.link:hover {
  background: var(--sidebar-deep-fill);
}

.link[aria-current='page'] {
  background: var(--sidebar-active-fill);
  color: var(--sidebar-active-text);
  font-weight: 600;
}

.label,
.label > * {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.count {
  min-width: 22px;
  padding: 2px 6px;
  border-radius: 11px;
  background: var(--sidebar-deep-fill);
  color: var(--color-on-solid);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  text-align: center;
}

.footer {
  margin-top: auto;
  padding-top: 16px;
}

.organization {
  display: flex;
  align-items: center;
  margin-top: 8px;
  padding: 9px 8px 9px 12px;
  border-radius: 8px;
  background: var(--sidebar-deep-fill);
}

/* Every section still fits the window of a small laptop. */
@media (height < 900px) {
  .brand {
    margin-bottom: 0;
  }

  .group {
    margin-top: 4px;
  }

  .groupLabel {
    padding-block: 4px;
  }

  /* The logo, the group labels and the organization take 232 px, and the 15 links share the rest. */
  .link {
    height: clamp(28px, (100dvh - 232px) / 15, 40px);
  }

  .footer {
    padding-top: 4px;
  }
}

/* On a tablet the sidebar is a rail of icons, whose links keep their name through `title`. */
@media (width < 1100px) {
  .sidebar {
    width: 68px;
  }

  .group {
    margin-top: 16px;
  }

  .label,
  .count,
  .groupLabel {
    display: none;
  }

  .organization {
    padding: 8px;
  }
}
