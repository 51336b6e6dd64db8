import {act, fireEvent, screen} from '@testing-library/react-native';

/** @param {string | RegExp} name */
export const pressButton = async name => {
  const button = await screen.findByRole('button', {name});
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
