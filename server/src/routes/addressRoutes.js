export const addressRoutes = [];
