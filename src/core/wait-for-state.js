/** Resolves once the state of the zustand `store` satisfies `isExpectedState`. */
export function waitForState(store, isExpectedState) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (isExpectedState(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}
