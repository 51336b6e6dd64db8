const createCustomer = (name, streetAddress, phoneSuffix, scenes, notes) => ({
  name,
  streetAddress,
  phone: `+1541555${phoneSuffix}`,
  email: `${name
    .normalize('NFD')
    .replace(/[^A-Za-z]/g, '')
    .toLowerCase()}@mail.example`,
  scenes,
  notes,
});

const HOME_SCENES = ['kitchen', 'livingRoom', 'bathroom'];

/** Brightside Cleaning's customers, with the scenes that staff photograph there. */
export const DEMO_CUSTOMERS = {
  hannah: createCustomer(
    'Hannah Reyes',
    '418 Alder Street',
    '0171',
    HOME_SCENES,
    'Key is in the lockbox by the gate.',
  ),
  northgate: createCustomer(
    'Northgate Dental',
    '22 Mill Road',
    '0134',
    ['office', 'bathroom', 'kitchen'],
    'Use the side door. Leave the lab untouched.',
  ),
  tom: createCustomer(
    'Tom Whitfield',
    '9 Orchard Lane',
    '0188',
    ['livingRoom', 'patio'],
    'Friendly dog. Keep the garden gate shut.',
  ),
  harbor: createCustomer(
    'Harbor Café',
    '3 Quay Street',
    '0109',
    ['patio', 'kitchen'],
    'Finish before the lunch service.',
  ),
  amara: createCustomer(
    'Amara Diallo',
    '712 Cedar Street',
    '0146',
    ['bathroom', 'kitchen'],
    'Fragrance-free products only.',
  ),
  linden: createCustomer(
    'Linden Law Partners',
    '705 Linden Avenue',
    '0122',
    ['office'],
    'Sign in at reception.',
  ),
  george: createCustomer(
    'George Kowalski',
    '315 Juniper Street',
    '0193',
    ['patio', 'livingRoom'],
    null,
  ),
  maple: createCustomer(
    'Maple Court Rentals',
    '404 Maple Avenue',
    '0157',
    HOME_SCENES,
    'Collect the keys from the manager in unit 1.',
  ),
  sofia: createCustomer(
    'Sofía Marín',
    '511 Chapel Street',
    '0112',
    ['livingRoom', 'bathroom'],
    null,
  ),
  studio: createCustomer(
    'Market Street Studio',
    '808 Market Street',
    '0179',
    ['office', 'kitchen'],
    'Do not move the equipment on the desks.',
  ),
};
