const ADDRESS = {
  address: '418 Alder Street, Eastbrook',
  lat: 44.05207,
  lon: -123.08675,
};

export const geoRoutes = {
  'GET /geo/reverse': () => ({address: ADDRESS.address}),

  'GET /geo/search': ({query}) => {
    const isMatch = ADDRESS.address.startsWith(query.q);
    return {
      items: isMatch ? [ADDRESS] : [],
      attributions: isMatch ? ['OpenAddresses'] : [],
      origin: null,
    };
  },
};
