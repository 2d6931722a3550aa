export const eventRoutes = [];
