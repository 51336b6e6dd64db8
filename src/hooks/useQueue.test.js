import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {EntryType} from '@domain/queueEntries';
import {renderScreen} from '../../dev/testing/renderScreen';
import {useQueuedCustomers, useSubmitEntry} from './useQueue';

const CUSTOMER = {id: '00000000-0000-4000-8000-00000000000a', name: 'Ana'};
const CREATION = {type: EntryType.customerCreation, payload: CUSTOMER};

const renderProbe = async () => {
  let submitEntry;
  const Probe = () => {
    submitEntry = useSubmitEntry();
    const customers = useQueuedCustomers();
    return customers
      .filter(({isPending}) => isPending)
      .map(({id, name}) => <Text key={id}>{name}</Text>);
  };
  const result = await renderScreen(Probe);
  return {...result, submit: write => act(() => submitEntry(write))};
};

test('resolves with the field errors of a rejected write and queues nothing', async () => {
  const {server, runtime, submit} = await renderProbe();
  server.failRoute('POST /customers', 422, 'validation_failed', [
    {field: 'name', code: 'too_long'},
  ]);

  const outcome = await submit(CREATION);

  expect(outcome).toMatchObject({
    status: 'rejected',
    error: {fieldErrors: [{field: 'name', code: 'too_long'}]},
  });
  expect(runtime.store.getState().queue.entries).toEqual([]);
});

test('resolves as pending while offline and lists the record', async () => {
  const {services, submit} = await renderProbe();
  act(() => services.connectivity.setConnected(false));

  expect(await submit(CREATION)).toEqual({status: 'pending'});
  expect(screen.getByText('Ana')).toBeOnTheScreen();
});

test('lists the latest edit of a record that is still queued', async () => {
  const {services, submit} = await renderProbe();
  act(() => services.connectivity.setConnected(false));
  await submit(CREATION);

  const outcome = await submit({
    type: EntryType.customerUpdate,
    payload: {...CUSTOMER, name: 'Ana Ruiz'},
  });

  expect(outcome).toEqual({status: 'pending'});
  expect(screen.getAllByText(/Ana/)).toHaveLength(1);
  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
});
