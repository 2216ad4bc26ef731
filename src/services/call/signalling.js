import { io } from 'socket.io-client';

/** A service, so that tests can hand in the echo fake instead. */
export const signalling = { openSocket: io };
