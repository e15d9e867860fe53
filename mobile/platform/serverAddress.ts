/** Fixed when the app is built. Without one, the address is that of a server on the same machine. */
export const builtInServerUrl: string = (
  process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:8080'
).replace(/\/+$/, '');
