// The settings of one company's deployment, read by the app and by the functions.
// None of them is secret. See docs/backend.md.

/** Only addresses at this domain can sign in. Lower case. */
export const COMPANY_DOMAIN = 'example.com';

/** The web app's values from the Firebase console, under Project settings. */
export const FIREBASE_OPTIONS = {
  projectId: 'demo-storypole',
  apiKey: 'your-web-api-key',
};

export const FUNCTIONS_REGION = 'us-central1';

export const MAIL_SENDER = {
  name: 'Storypole',
  address: `storypole@${COMPANY_DOMAIN}`,
};
