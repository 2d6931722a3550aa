import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { buildNotificationMail } from '../../src/mail/notificationMail.js';
import { FIELDS_BY_TRIP_CHANGE, ITEM_TYPES, MIXED_TYPES } from '../../src/rules/notifications/types.js';
import { requireSuccess } from '../support/apiClient.js';
import { startMailbox } from '../support/mailbox.js';
import { createReport } from '../support/reportFixtures.js';
import { bookReservation, buildReservation } from '../support/reservationFixtures.js';
import { bookSeries } from '../support/seriesFixtures.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { createTeam, readInbox, runJob } from './fixtures.js';

/** A team whose `driver` and `dispatcher` get mails. Its own database keeps the other tests' jobs out. */
async function createMailedTeam() {
  const mailbox = await startMailbox();
  const database = await createTestDatabase();
  const team = await createTeam({
    environment: mailbox.environment,
    database,
    logger: createLogger('silent'),
  });
  for (const user of [team.driver, team.dispatcher])
    await requireSuccess(user.patch('/me', { emailNotifications: true }));

  async function deliverMails() {
    await team.runPendingJobs();
    return mailbox.messages;
  }

  return { ...team, mailbox, deliverMails };
}

describe('a notification mail', () => {
  it('goes to the recipient of the notification alone', async () => {
    const { requester, driver, deliverMails } = await createMailedTeam();

    await bookReservation(requester);

    expect(await deliverMails()).toMatchObject([
      { recipients: [driver.email], subject: 'Trip R-1001 is assigned to you' },
    ]);
  });

  it("holds the trip in the organization's time", async () => {
    const { requester, deliverMails } = await createMailedTeam();
    await bookReservation(requester);

    const [{ text, html }] = await deliverMails();

    for (const body of [text, html]) expect(body).toMatch(/12 Jan 2027, 09:00\s?–\s?10:00/);
  });

  it('links to the trip and to Settings', async () => {
    const { requester, deliverMails } = await createMailedTeam();
    const trip = await bookReservation(requester);

    const [{ text, html }] = await deliverMails();

    for (const body of [text, html]) {
      expect(body).toContain(`https://redlane.example/reservations/${trip.id}`);
      expect(body).toContain('https://redlane.example/settings');
    }
  });

  it("is one for a series, in the recipient's language", async () => {
    const { requester, driver, deliverMails } = await createMailedTeam();
    await requireSuccess(driver.patch('/me', { language: 'fr' }));
    const series = await bookSeries(requester, { endDate: '2027-01-29' });

    const mails = await deliverMails();

    expect(mails).toMatchObject([{ subject: '10 trajets vous sont affectés' }]);
    expect(mails[0].text).toContain(
      `Et 5 de plus.\n\nVoir les trajets\nhttps://redlane.example/reservations?seriesId=${series.id}`,
    );
  });

  it('gives a due date as the calendar date that it is', async () => {
    const team = await createMailedTeam();
    await team.createVehicle({ insuranceExpiry: '2027-01-15' });
    await runJob(team, 'notifyOfDueDates');

    expect(await team.deliverMails()).toMatchObject([
      { text: expect.stringMatching(/Insurance expires: Fri,? 15 Jan 2027/) },
    ]);
  });

  it("keeps users' text as text in the subject and the HTML", async () => {
    const { technician, dispatcher, deliverMails } = await createMailedTeam();
    await createReport(technician, { type: 'incident', title: '<b>Flat</b>\r\nBcc: other@example.com' });

    const [mail] = await deliverMails();

    expect(mail).toMatchObject({
      recipients: [dispatcher.email],
      subject: 'Incident: <b>Flat</b> Bcc: other@example.com',
    });
    expect(mail.html).toContain('&lt;b&gt;Flat');
    expect(mail.html).not.toContain('<b>');
  });

  it('is on for a new user, and waits until they have joined', async () => {
    const { administrator, requester, profileIds, deliverMails } = await createMailedTeam();
    const values = { displayName: 'Nora', email: 'nora@example.com', profileId: profileIds.Dispatcher };
    const invitedUser = await requireSuccess(administrator.post('/users', values));
    await bookReservation(requester, { assignMode: 'manual' });

    const mails = (await deliverMails()).filter(({ recipients }) => recipients.includes(values.email));

    expect(invitedUser.emailNotifications).toBe(true);
    expect(mails).toMatchObject([{ subject: expect.stringContaining('invited you') }]);
  });

  it.each([
    ['switched mails off', ({ dispatcher }) => dispatcher.patch('/me', { emailNotifications: false })],
    [
      'been deactivated',
      ({ administrator, dispatcher }) => administrator.patch(`/users/${dispatcher.id}`, { active: false }),
    ],
    [
      'lost the privilege',
      ({ administrator, dispatcher, profileIds }) =>
        administrator.patch(`/users/${dispatcher.id}`, { profileId: profileIds.Requester }),
    ],
  ])('is dropped when its recipient has %s meanwhile', async (_, makeChange) => {
    const team = await createMailedTeam();
    await bookReservation(team.requester, { assignMode: 'manual' });

    await requireSuccess(makeChange(team));

    expect(await team.deliverMails()).toEqual([]);
  });

  it('is dropped after a day of delay, and the inbox keeps the notification', async () => {
    const { requester, driver, clock, deliverMails } = await createMailedTeam();
    await bookReservation(requester);

    clock.advanceBy({ hours: 25 });

    expect(await deliverMails()).toEqual([]);
    expect(await readInbox(driver)).toHaveLength(1);
  });

  it('is retried for the one recipient that SMTP refused', async () => {
    const { db, requester, administrator, dispatcher, mailbox, deliverMails } = await createMailedTeam();
    await requireSuccess(administrator.patch('/me', { emailNotifications: true }));
    mailbox.refusedAddresses = [dispatcher.email];
    await bookReservation(requester, { assignMode: 'manual' });
    await deliverMails();

    mailbox.refusedAddresses = [];
    await db.executeStatement(
      sql`SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at => now())`,
    );

    expect((await deliverMails()).flatMap(({ recipients }) => recipients)).toEqual([
      administrator.email,
      dispatcher.email,
    ]);
  });
});

describe.each(['en', 'fr'])('the mail texts in %s', (language) => {
  const reservation = {
    ...buildReservation(),
    number: 1001,
    plate: 'AB 123',
    driverName: 'Ana',
    cancelReason: 'Snow',
  };
  const items = ITEM_TYPES.map((type) => ({
    type,
    reservation,
    changes: Object.keys(FIELDS_BY_TRIP_CHANGE),
  }));

  it.each([...ITEM_TYPES, ...MIXED_TYPES])('cover %s', (type) => {
    const target = { recordType: 'reservation', recordId: null, filters: {} };
    const notification = { id: 'id', type, counts: [{ count: 20 }], items, target };
    const recipient = { language, displayName: 'Ana', email: 'ana@example.com' };
    const organization = { name: 'Meridian', timeZone: 'Europe/Paris' };

    const mail = buildNotificationMail({ notification, recipient, organization }, 'https://redlane.example');

    expect(mail.subject).toContain('20');
    expect(mail.text).not.toMatch(/undefined|, ,/);
  });
});
