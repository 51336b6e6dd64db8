export const geoRoutes = {
  'GET /geo/reverse': () => ({address: '418 Alder Street, Eastbrook'}),
};
