import { getInitials } from '@redlane/common/format/names';
import classes from './UserAvatar.module.css';

/** @param {'soft' | 'ringed'} [props.variant] */
export function UserAvatar({ name, variant = 'soft' }) {
  return (
    <span aria-hidden className={classes.avatar} data-variant={variant}>
      {getInitials(name)}
    </span>
  );
}
