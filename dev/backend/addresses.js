import { FUNCTIONS_REGION } from '../../functions/shared/deployment.js';

/** Where `npm run dev` serves the backend. A project id that starts with `demo-` can reach no real Firebase project. */
export const DEFAULT_ADDRESSES = {
  projectId: 'demo-storypole',
  host: '127.0.0.1',
  ports: {
    auth: 9099,
    firestore: 8080,
    functions: 5001,
    mailbox: 8025,
    media: 9199,
  },
};

/** `serviceName` is a key of `addresses.ports`. */
export function getServiceUrl({ host, ports }, serviceName) {
  return `http://${host}:${ports[serviceName]}`;
}

export function getHostedPageUrl(addresses) {
  return `${getServiceUrl(addresses, 'functions')}/${addresses.projectId}/${FUNCTIONS_REGION}/openApp`;
}
