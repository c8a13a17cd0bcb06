import { DEFAULT_ADDRESSES } from '../addresses.js';
import { createEmulatorAdmin } from '../emulator-admin.js';

let admin;

/** Returns the addresses that Jest's global setup published, or else those of `npm run dev`. */
export function getTestAddresses() {
  const json = process.env.STORYPOLE_BACKEND;
  return json ? JSON.parse(json) : DEFAULT_ADDRESSES;
}

export function getTestAdmin() {
  admin ??= createEmulatorAdmin(getTestAddresses());
  return admin;
}
