export const PREVIEW_PORT = 8090;
