import {formatPhone} from '@utils/formatPerson';

/**
 * @typedef {object} CustomerValues
 * @property {string} name
 * @property {string} phone
 * @property {string} email
 * @property {{address: string, lat: number | null, lon: number | null}} site
 * @property {string} notes
 */

/** @param {import('@api/schema').Customer} [customer] */
export const getCustomerSite = customer => ({
  address: customer?.address ?? '',
  lat: customer?.lat ?? null,
  lon: customer?.lon ?? null,
});

/** @type {(customer?: Partial<import('@api/schema').Customer>) => CustomerValues} */
export const buildCustomerValues = customer => ({
  name: customer?.name ?? '',
  phone: customer?.phone ? formatPhone(customer.phone) : '',
  email: customer?.email ?? '',
  site: getCustomerSite(customer),
  notes: customer?.notes ?? '',
});

/**
 * @param {string} id
 * @param {CustomerValues} values
 * @returns {import('@api/schema').CustomerInput}
 */
export const buildCustomerPayload = (
  id,
  {name, phone, email, site, notes},
) => ({
  id,
  name: name.trim(),
  phone: phone.trim() || null,
  email: email.trim() || null,
  address: site.address.trim() || null,
  lat: site.lat,
  lon: site.lon,
  notes: notes.trim() || null,
});
