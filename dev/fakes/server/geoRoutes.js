export const geoRoutes = {};
