import { disableNetwork, enableNetwork } from 'firebase/firestore';

export function createConnectionApi({ firestore }) {
  return {
    /**
     * Reconnects Firestore at once. Call it when the device comes online: the React Native build
     * does not watch connectivity and would wait out a backoff of up to 60 s. Never rejects.
     */
    async resumeConnection() {
      try {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      } catch (error) {
        console.warn(`resumeConnection failed: ${error.message}`);
      }
    },
  };
}
