import { defineRoute } from '../http/defineRoute.js';
import { streamEventSchema } from '../schemas/stream.js';

export const streamRoutes = [
  defineRoute({
    operationId: 'streamUpdates',
    method: 'get',
    path: '/stream',
    summary: "Follow changes within the caller's scope, as server-sent events",
    access: 'member',
    streamResponse: streamEventSchema,
    handler: (context, { startStream }) => context.liveUpdates.subscribeCaller(context, startStream),
  }),
];
