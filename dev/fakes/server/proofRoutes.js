export const proofRoutes = {};
