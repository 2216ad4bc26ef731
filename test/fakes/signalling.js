import { EventEmitter } from 'node:events';

const runAsynchronously = callback => Promise.resolve().then(callback);

/** One room that echoes each socket's events to the other sockets in it. */
export function createFakeSignalling() {
  const joinedSockets = new Set();
  const signalling = {
    isReachable: true,
    refusedTokens: new Set(),
    sockets: [],
    openSocket,
  };

  function echoEvent(sender, event, payload) {
    joinedSockets.forEach(
      socket => socket === sender || socket.receive(event, payload),
    );
  }

  function exitRoom(socket, reason) {
    if (joinedSockets.delete(socket)) {
      echoEvent(socket, 'leave', { reason });
    }
  }

  function handleEvent(socket, event, payload, acknowledge) {
    if (event === 'leave') {
      exitRoom(socket, 'left');
      return;
    }
    if (event === 'join') {
      const isPeerPresent = joinedSockets.add(socket).size > 1;
      runAsynchronously(() => acknowledge({ isPeerPresent }));
    }
    echoEvent(socket, event, payload);
  }

  function openSocket(url, { auth }) {
    const events = new EventEmitter();
    const socket = {
      connected: false,
      on: (event, listener) => events.on(event, listener),
      onAny: listener => events.on('any', listener),
      off: () => events.removeAllListeners() && socket,
      offAny: () => socket,
      emit: (...parameters) => handleEvent(socket, ...parameters),
      receive: (event, payload) =>
        runAsynchronously(() => events.emit('any', event, payload)),
      disconnect() {
        socket.connected = false;
        exitRoom(socket, 'disconnected');
        events.emit('disconnect');
      },
    };

    auth(({ token }) => {
      socket.token = token;
      socket.connected =
        signalling.isReachable && !signalling.refusedTokens.has(token);
      const error = new Error(
        signalling.isReachable ? 'not_authenticated' : 'websocket error',
      );
      events.emit(
        ...(socket.connected ? ['connect'] : ['connect_error', error]),
      );
    });
    signalling.sockets.push(socket);
    return socket;
  }

  return signalling;
}
