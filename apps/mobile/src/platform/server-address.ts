import addresses from '../../server.json';

/** The simulator reaches the trial on the Mac that runs it. */
export const serverAddress = __DEV__ ? addresses.debug : addresses.release;
