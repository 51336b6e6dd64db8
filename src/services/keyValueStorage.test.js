import AsyncStorage from '@react-native-async-storage/async-storage';
import {keyValueStorage} from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

it('lists only the items under a prefix', async () => {
  await keyValueStorage.setItem('queue/a', '1');
  await keyValueStorage.setItem('cache/queue/b', '2');

  expect(await keyValueStorage.listItems('queue/')).toEqual([['queue/a', '1']]);
});

it('omits an item that is removed during the listing', async () => {
  AsyncStorage.getAllKeys.mockResolvedValueOnce(['queue/a']);

  expect(await keyValueStorage.listItems('queue/')).toEqual([]);
});

it('reads null after a removal', async () => {
  await keyValueStorage.setItem('queue/a', '1');

  await keyValueStorage.removeItem('queue/a');

  expect(await keyValueStorage.getItem('queue/a')).toBeNull();
});
