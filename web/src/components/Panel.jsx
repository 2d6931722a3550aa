import { Title } from '@mantine/core';
import classes from './Panel.module.css';

/** A white card. With `title` it has a header, where `detail` follows the title and `aside` stands at the right. */
export function Panel({ title, detail, aside, className = '', children }) {
  return (
    <section className={`${classes.panel} ${className}`}>
      {title && (
        <div className={classes.header}>
          <Title order={2}>{title}</Title>
          {detail}
          <div className={classes.aside}>{aside}</div>
        </div>
      )}
      {children}
    </section>
  );
}
