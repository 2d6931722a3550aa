export const absenceRoutes = [];
