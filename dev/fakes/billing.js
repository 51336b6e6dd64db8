import {createBilling} from '@services/billing';

/**
 * Grants tiers instantly, through a route that only the development server mounts.
 *
 * @param {{apiClient: import('axios').AxiosInstance}} dependencies
 * @returns {import('@services/types').Billing}
 */
export const createFakeBilling = ({apiClient}) => ({
  ...createBilling({apiClient}),
  purchase: async tier => {
    await apiClient.post('/dev/plan', {tier});
    return {status: 'granted'};
  },
});
