import {act, fireEvent, screen} from '@testing-library/react-native';

/**
 * @param {string | RegExp} name
 * @param {string} [role] For a tab or a switch.
 */
export const pressButton = async (name, role = 'button') => {
  const button = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(button));
};

/** @param {Record<string, string>} textsByLabel */
export const fillFields = async textsByLabel => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
  }
};

/** @returns {unknown[]} The body of each request that `route` received. */
export const listRequestBodies = (server, route) =>
  server.listRequests(route).map(({body}) => body);

/** Sends the app to the background, runs `whileAway`, and brings it back. */
export const leaveAndReturn = async ({appLifecycle}, whileAway) => {
  await act(async () => appLifecycle.setActive(false));
  whileAway?.();
  await act(async () => appLifecycle.setActive(true));
};
