import { COMPANY_DOMAIN } from '../../functions/shared/deployment.js';

// The ids are fixed so that a device's stored session and documents outlast a restart of the emulators.
export const SEED_ACCOUNTS = [
  { id: 'field-lead', displayName: 'Field Lead' },
  { id: 'project-lead', displayName: 'Project Lead' },
  { id: 'shop-foreman', displayName: 'Shop Foreman' },
  // Like an account made in the console, this one has no name until its first sign-in.
  { id: 'new-hire' },
].map(account => ({
  ...account,
  email: `${account.id.replace('-', '.')}@${COMPANY_DOMAIN}`,
}));
