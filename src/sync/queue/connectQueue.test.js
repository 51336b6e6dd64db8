import {baseApi} from '@api/baseApi';
import {observeStore} from '@redux/observeStore';
import {selectOpenShift} from '@redux/trackingSlice';
import {dropConnection} from '../../../dev/fakes/server/fakeServer';
import {
  advanceTime,
  launchStaffPhone,
  installFakeTimers,
} from '../../../dev/testing/fieldWork';

installFakeTimers();

const recordShiftStates = ({runtime}) => {
  const states = [];
  observeStore(
    runtime.store,
    state => Boolean(selectOpenShift(state)),
    isOnShift => states.push(isOnShift),
  );
  return states;
};

test('the shift stays open from its entry to the refetch that shows it', async () => {
  const phone = await launchStaffPhone();
  const states = recordShiftStates(phone);

  await phone.startShift();

  expect(states).toEqual([false, true]);
  expect(phone.getQueue().getEntries()).toEqual([]);
});

test('a response from before the entry was sent does not undo it', async () => {
  const phone = await launchStaffPhone();
  const states = recordShiftStates(phone);
  phone.server.overrideRoute('GET /shifts/current', async (_, runRoute) => {
    const result = await runRoute();
    await new Promise(resolve => setTimeout(resolve, 1000));
    return result;
  });
  phone.runtime.store.dispatch(baseApi.util.invalidateTags(['Shift']));
  await advanceTime(100);

  await phone.startShift();
  await advanceTime(5000);

  expect(states).toEqual([false, true]);
});

test.each([
  ['fails', dropConnection],
  ['succeeds', (request, runRoute) => runRoute()],
])(
  'a sent shift start survives an offline relaunch when the refetch %s',
  async (name, handleRefetch) => {
    const phone = await launchStaffPhone();
    phone.server.overrideRoute('GET /shifts/current', handleRefetch);
    const {id} = await phone.startShift();
    await phone.setConnected(false);

    await phone.relaunch();

    expect(selectOpenShift(phone.runtime.store.getState()).id).toBe(id);
  },
);
