import { requireSuccess } from '../support/apiClient.js';

/** Adds a link of the requester to a fixture of tripFixtures.js. */
export async function shareTrip(fixture) {
  const { requester, anonymous, trip } = fixture;
  const linkPath = `${trip.path}/tracking-link`;
  const link = await requireSuccess(requester.post(linkPath));
  return { ...fixture, linkPath, link, openLink: ({ token } = link) => anonymous.get(`/tracking/${token}`) };
}
