import {createBilling} from './billing';

it('sends an upgrade request for a purchase', async () => {
  const apiClient = {post: jest.fn()};

  const result = await createBilling({apiClient}).purchase('business');

  expect(apiClient.post.mock.calls).toEqual([
    ['/plan/upgrade-requests', {tier: 'business'}],
  ]);
  expect(result).toEqual({status: 'requested'});
});

it('reloads the plan for a restore', async () => {
  const apiClient = {get: jest.fn(async () => ({data: {tier: 'basic'}}))};

  expect(await createBilling({apiClient}).restore()).toEqual({tier: 'basic'});
  expect(apiClient.get).toHaveBeenCalledWith('/plan');
});
