export const reservationRoutes = [];
