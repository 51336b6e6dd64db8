/**
 * The release Billing. A purchase is a request to the operator, who sets the plan.
 *
 * @param {{apiClient: import('axios').AxiosInstance}} dependencies
 * @returns {import('./types').Billing}
 */
export const createBilling = ({apiClient}) => {
  const getPlan = async () => (await apiClient.get('/plan')).data;

  return {
    getPlan,
    purchase: async tier => {
      await apiClient.post('/plan/upgrade-requests', {tier});
      return {status: 'requested'};
    },
    restore: getPlan,
  };
};
