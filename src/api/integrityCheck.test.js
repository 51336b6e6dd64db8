import {
  createTestEnvironment,
  launchRuntime,
} from '../../dev/testing/testRuntime';
import {baseApi} from './baseApi';
import './jobs';
import './media';

test.each(['checkJobIntegrity', 'checkMediaIntegrity'])(
  '%s waits 3 minutes for the server to read the files',
  async endpointName => {
    const {apiClient, store} = await launchRuntime(
      createTestEnvironment(),
      'owner',
    );
    const sendRequest = jest
      .spyOn(apiClient, 'request')
      .mockResolvedValueOnce({data: {}});

    await store.dispatch(baseApi.endpoints[endpointName].initiate('id'));

    expect(sendRequest).toHaveBeenCalledWith(
      expect.objectContaining({timeout: 180000}),
    );
  },
);
