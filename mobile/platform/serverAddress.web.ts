export const builtInServerUrl: string = window.location.origin;
