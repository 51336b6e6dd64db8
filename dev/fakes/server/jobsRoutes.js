export const jobsRoutes = {};
