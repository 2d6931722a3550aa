import classes from './Page.module.css';

/** A section's content, with the open record's DetailPanel as `detail`. */
export function Page({ detail, children }) {
  return (
    <>
      <div className={classes.page}>{children}</div>
      {detail}
    </>
  );
}

/** Search and filters on the left, and `actions` on the right. */
export function Toolbar({ actions, children }) {
  return (
    <div className={classes.toolbar}>
      {children}
      {actions && <div className={classes.actions}>{actions}</div>}
    </div>
  );
}
