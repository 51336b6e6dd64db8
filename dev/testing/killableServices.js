const PERSISTENT_SERVICE_NAMES = [
  'files',
  'keyValueStorage',
  'tokenStorage',
  'transfers',
];

const waitForever = () => new Promise(() => {});

/**
 * One process's view of `services`. Once it is killed, its calls have no
 * effect, its pending calls never settle and its listeners are silent.
 *
 * @param {import('@services/types').Services} services
 */
export const createKillableServices = services => {
  let remainingCallCount = Infinity;
  const isKilled = () => remainingCallCount <= 0;

  const guardCall =
    method =>
    (...parameters) => {
      if (isKilled()) {
        return waitForever();
      }
      remainingCallCount -= 1;
      const result = method(...parameters);
      return result?.then
        ? result.finally(() => isKilled() && waitForever())
        : result;
    };

  const guardService = service =>
    Object.fromEntries(
      Object.entries(service).map(([name, member]) => [
        name,
        typeof member === 'function' ? guardCall(member) : member,
      ]),
    );

  const guardSubscriptions = service => ({
    ...service,
    subscribe: listener =>
      service.subscribe(value => isKilled() || listener(value)),
  });

  return {
    services: {
      ...services,
      ...Object.fromEntries(
        PERSISTENT_SERVICE_NAMES.map(name => [
          name,
          guardService(services[name]),
        ]),
      ),
      httpAdapter: guardCall(services.httpAdapter),
      connectivity: guardSubscriptions(services.connectivity),
      appLifecycle: guardSubscriptions(services.appLifecycle),
    },

    /** The process dies when its next `callCount` storage or network calls have taken effect. */
    killAfter: callCount => {
      remainingCallCount = Math.min(remainingCallCount, callCount);
    },
  };
};
