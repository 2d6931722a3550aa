import {
  NOTIFICATION_ITEM_TYPE_VALUES,
  NOTIFICATION_TYPE_VALUES,
  TRIP_CHANGE_VALUES,
} from '../api/generated/constants';
import { createTranslator } from '../locales/translator';
import { createFormatters } from './formatters';
import { describeNotification, formatUnreadCount } from './notifications';

const RESERVATION = {
  number: 1048,
  startAt: '2040-01-02T08:00:00Z',
  endAt: '2040-01-02T09:00:00Z',
  pickupAddress: 'Gare de Lyon, Paris',
  destAddress: 'Tour Eiffel, Paris',
  plate: 'AB 123',
  driverName: 'Ana Silva',
  cancelReason: 'Snow',
};
const VEHICLE = { plate: 'AB 123', make: 'Kia', model: 'EV9', dueDate: '2040-01-17' };

function createLocale(language = 'en') {
  const t = createTranslator(language);
  return { t, ...createFormatters({ t, language, timeZone: 'Europe/Paris' }) };
}

function buildItem(type) {
  if (type === 'incident_reported') return { type, report: { title: 'Flat tyre', authorName: 'Ana Silva' } };
  if (type.endsWith('_due')) return { type, vehicle: VEHICLE };
  return { type, reservation: RESERVATION, changes: TRIP_CHANGE_VALUES };
}

function buildNotification(type) {
  return { type, counts: [{ type, count: 1 }], items: [buildItem(type)] };
}

describe('describeNotification', () => {
  it("gives a trip's time in the organization's zone, its route and its driver", () => {
    expect(describeNotification(createLocale(), buildNotification('trip_confirmed'))).toMatchObject({
      title: 'Your trip R-1048 is confirmed',
      text: 'Mon 2 Jan 2040 09:00 · Gare de Lyon → Tour Eiffel',
      detail: 'Ana Silva · AB 123',
      tone: 'success',
    });
  });

  it('counts the trips of a mixed message by what happened to them', () => {
    const counts = [
      { type: 'trip_assigned', count: 6 },
      { type: 'trip_removed', count: 1 },
    ];
    const notification = { type: 'trips_updated', counts, items: [buildItem('trip_assigned')] };

    expect(describeNotification(createLocale(), notification)).toMatchObject({
      title: '7 trips were updated',
      text: 'R-1048 and 6 more',
      detail: '6 assigned to you · 1 no longer yours',
    });
  });

  it.each(['en', 'fr'])('has a text, a tone and an icon for every type in %s', (language) => {
    const counts = NOTIFICATION_ITEM_TYPE_VALUES.map((type) => ({ type, count: 2 }));
    const notifications = [
      ...NOTIFICATION_ITEM_TYPE_VALUES.map(buildNotification),
      ...NOTIFICATION_TYPE_VALUES.map((type) => ({ ...buildNotification(type), counts })),
    ];

    const rows = notifications.map((notification) =>
      describeNotification(createLocale(language), notification),
    );

    expect(JSON.stringify(rows)).not.toMatch(/missing|undefined/);
    expect(rows.filter(({ tone, icon }) => !tone || !icon)).toEqual([]);
  });
});

describe('formatUnreadCount', () => {
  it('shows that the count stops at 100', () => {
    expect([99, 100].map(formatUnreadCount)).toEqual(['99', '99+']);
  });
});
