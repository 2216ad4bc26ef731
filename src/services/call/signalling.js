import { io } from 'socket.io-client';

/** A service, so that tests can inject the echo fake. */
export const signalling = { openSocket: io };
