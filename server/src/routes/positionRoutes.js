export const positionRoutes = [];
