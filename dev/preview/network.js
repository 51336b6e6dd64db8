import axios from 'axios';
import {
  createFakeConnectivity,
  createFakeSocket,
  requireConnection,
} from '../fakes/network';
import {createFakeTransfers} from '../fakes/transfers';

const encodeUpload = ({fields, file}) => {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([file.bytes], {type: file.type}), file.name);
  return form;
};

/** Real requests and sockets that fail while `settings.isConnected` is false. */
export const createNetworkServices = ({settings, files}) => {
  const connectivity = createFakeConnectivity(settings.getValue().isConnected);
  const httpAdapter = requireConnection(axios.getAdapter('xhr'), connectivity);
  const sockets = new Set();

  settings.subscribe(({isConnected}) => {
    if (isConnected !== connectivity.isConnected()) {
      connectivity.setConnected(isConnected);
    }
    if (!isConnected) {
      sockets.forEach(socket => socket.close());
    }
  });

  const createSocket = url => {
    if (!connectivity.isConnected()) {
      const refusedSocket = createFakeSocket(url);
      setTimeout(refusedSocket.emitClose);
      return refusedSocket;
    }
    const socket = new WebSocket(url);
    sockets.add(socket);
    socket.addEventListener('close', () => sockets.delete(socket));
    return socket;
  };

  return {
    connectivity,
    httpAdapter,
    createSocket,
    transfers: createFakeTransfers({httpAdapter, files, encodeUpload}),
  };
};
