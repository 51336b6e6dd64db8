export const accountsRoutes = {};
