export const DEMO_PASSWORD = 'brightside-demo';

const createLogin = (name, phone) => ({
  name,
  phone,
  email: `${name.split(' ')[0].toLowerCase()}@brightside.example`,
  password: DEMO_PASSWORD,
});

/** The people of Brightside Cleaning. Everyone but `owner` is staff. */
export const DEMO_LOGINS = {
  owner: createLogin('Olivia Bennett', '+15415550100'),
  maria: createLogin('Maria Santos', '+15415550142'),
  daniel: createLogin('Daniel Okafor', '+15415550117'),
  jun: createLogin('Jun Lee', '+15415550163'),
  priya: createLogin('Priya Nair', '+15415550128'),
  tomas: createLogin('Tomas Álvarez', '+15415550155'),
};
