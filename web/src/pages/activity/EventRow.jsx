import { describeEvent } from '@redlane/common/format/activity';
import { formatActorName, joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Link } from 'react-router';
import { StackedCell } from '../../components/DataTable';
import classes from './activity.module.css';
import { ActorAvatar } from './ActorAvatar';
import { useEventRecordUrl } from './useEventRecordUrl';
import { STATUS_FIELDS, ValueChange } from './ValueChange';

/** An event on one row of a card: what, who, when and the change of status. It links to the record where it can. */
export function EventRow({ event }) {
  const locale = useLocale();
  const { t, getDate, formatTime, formatDateTime } = locale;
  const url = useEventRecordUrl()(event);
  const { title, lines } = describeEvent(locale, event);
  const statusLine = lines.find(({ key }) => STATUS_FIELDS.includes(key));
  const formatCreatedAt = getDate(event.createdAt) === getDate() ? formatTime : formatDateTime;
  const Container = url ? Link : 'div';

  return (
    <Container to={url ?? undefined} className={classes.row}>
      <ActorAvatar name={event.actorName} />
      <StackedCell
        primary={joinDetails(title, event.recordLabel)}
        secondary={joinDetails(formatActorName(t, event), formatCreatedAt(event.createdAt))}
      />
      {statusLine && (
        <div className={classes.statusChange}>
          <ValueChange event={event} line={statusLine} />
        </div>
      )}
    </Container>
  );
}
