import { TableHead } from '../../components/DataTable';
import classes from './imports.module.css';

/** A table that scrolls under its header. Each column is `{ header, width? }`; the children are its rows. */
export function ImportTable({ label, columns, children }) {
  return (
    <div role="region" aria-label={label} tabIndex={0} className={classes.scroller}>
      <table className={classes.table}>
        <TableHead columns={columns} />
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}
