export const savedAddressRoutes = [];
