import {DEMO_CUSTOMERS} from './customers';
import {findAddress, formatAddressCsv} from './town';

test('writes an address as an OpenAddresses row', () => {
  expect(formatAddressCsv()).toContain(
    '\n-123.08675,44.05207,418,Alder Street,,Eastbrook,',
  );
});

test.each(Object.values(DEMO_CUSTOMERS))(
  'contains $streetAddress',
  ({streetAddress}) => {
    expect(findAddress(streetAddress).lat).toBeCloseTo(44.05, 1);
  },
);

test('rejects an address that is not in the town', () => {
  expect(() => findAddress('1 Nowhere Road')).toThrow(
    'streetAddress "1 Nowhere Road" is not in Eastbrook',
  );
});
