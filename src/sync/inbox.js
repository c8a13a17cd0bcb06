import { getInboxGroup } from '../../functions/shared/routing.js';
import { CodedError } from '../core/coded-error.js';
import { INBOX_GROUPS } from './selectors.js';

// The first page of 'waiting' is large enough for the count on the tab.
const PAGE_SIZES = { waiting: 100, sent: 20, done: 20 };

export const INITIAL_INBOX_STATE = {
  checkSets: {},
  pages: Object.fromEntries(
    INBOX_GROUPS.map(group => [
      group,
      { limit: PAGE_SIZES[group], hasMore: false },
    ]),
  ),
  isInboxLive: false,
  lastUpdatedAt: null,
  inboxErrorCode: null,
  directory: [],
  workOrders: {},
  routeEvents: {},
};

/** Until its first Send on succeeds, a check set exists only as that action, which the user can discard. */
const isPublished = ({ revisionNumber }) => revisionNumber > 0;

/** Listeners and call results arrive in any order. A change of `disabledUserIds` raises only `updatedAt`. */
const isNewer = (checkSet, knownCheckSet) =>
  !knownCheckSet ||
  (checkSet.revisionNumber - knownCheckSet.revisionNumber ||
    checkSet.updatedAt - knownCheckSet.updatedAt) > 0;

/** Keeps `store`'s check sets, their details and the directory live, and cached in `storage`. */
export function createInbox({ store, storage, backend, userId }) {
  const unsubscribeByName = new Map();

  function writeCache(key, value) {
    storage.setItem(key, value).catch(error => {
      console.warn(`Cache write failed for key ${key}`, error);
    });
  }

  function replaceSubscription(name, unsubscribe) {
    unsubscribeByName.get(name)?.();
    unsubscribeByName.set(name, unsubscribe);
  }

  const reportError = error => store.setState({ inboxErrorCode: error.code });

  function addCheckSets(checkSets) {
    const knownCheckSets = store.getState().checkSets;
    const newEntries = checkSets
      .filter(
        checkSet =>
          isPublished(checkSet) &&
          isNewer(checkSet, knownCheckSets[checkSet.id]),
      )
      .map(checkSet => [checkSet.id, checkSet]);
    if (newEntries.length > 0) {
      store.setState({
        checkSets: { ...knownCheckSets, ...Object.fromEntries(newEntries) },
      });
      newEntries.forEach(([id, checkSet]) =>
        writeCache(`check-sets/${id}`, checkSet),
      );
    }
  }

  async function refreshCheckSet(checkSetId) {
    try {
      const checkSet = await backend.getCheckSet(userId, checkSetId);
      if (!isPublished(checkSet)) {
        throw new CodedError(
          'CHECK_SET_NOT_FOUND',
          `check set ${checkSetId} has no revision`,
        );
      }
      addCheckSets([checkSet]);
    } catch (error) {
      if (error.code === 'CHECK_SET_NOT_FOUND') {
        const { [checkSetId]: removed, ...checkSets } =
          store.getState().checkSets;
        store.setState({ checkSets });
        await storage.removeItem(`check-sets/${checkSetId}`);
      }
      throw error;
    }
  }

  /** A cached set that a page should list but does not has moved, possibly past another group's last page. */
  function refreshMovedCheckSets(group, { checkSets, hasMore }) {
    const listedIds = new Set(checkSets.map(({ id }) => id));
    const minUpdatedAt = hasMore ? checkSets.at(-1).updatedAt : 0;
    for (const checkSet of Object.values(store.getState().checkSets)) {
      if (
        !listedIds.has(checkSet.id) &&
        getInboxGroup(checkSet, userId) === group &&
        checkSet.updatedAt > minUpdatedAt
      ) {
        // The next delivery of the page tries again.
        refreshCheckSet(checkSet.id).catch(() => {});
      }
    }
  }

  function updatePage(group, patch) {
    store.setState(({ pages }) => ({
      pages: { ...pages, [group]: { ...pages[group], ...patch } },
    }));
  }

  function setInboxLive(isInboxLive) {
    const lastUpdatedAt = Date.now();
    store.setState({ isInboxLive, lastUpdatedAt });
    writeCache('last-updated-at', lastUpdatedAt);
  }

  store.subscribe(state => {
    // The listeners kept the list current up to the moment of disconnection.
    if (state.isInboxLive && !state.isOnline) {
      setInboxLive(false);
    }
  });

  function receivePage(group, page) {
    addCheckSets(page.checkSets);
    updatePage(group, { hasMore: page.hasMore });
    setInboxLive(true);
    refreshMovedCheckSets(group, page);
  }

  function subscribeToGroup(group) {
    const { limit } = store.getState().pages[group];
    replaceSubscription(
      group,
      backend.subscribeToCheckSets(
        userId,
        { group, limit },
        page => receivePage(group, page),
        reportError,
      ),
    );
  }

  function receiveDirectory(directory) {
    store.setState({ directory });
    writeCache('directory', directory);
  }

  /** `field` is 'workOrders' or 'routeEvents'. */
  function watchDetailList(checkSetId, field, subscribeToList) {
    const key = `${field}/${checkSetId}`;
    const setList = list =>
      store.setState(state => ({
        [field]: { ...state[field], [checkSetId]: list },
      }));
    storage.getItem(key).then(cachedList => {
      if (cachedList && !store.getState()[field][checkSetId]) {
        setList(cachedList);
      }
    }, reportError);
    return subscribeToList(
      userId,
      checkSetId,
      list => {
        setList(list);
        writeCache(key, list);
      },
      reportError,
    );
  }

  return {
    addCheckSets,
    refreshCheckSet,
    async loadCache() {
      const checkSets = await storage.getItemsByPrefix('check-sets/');
      store.setState({
        checkSets: Object.fromEntries(
          checkSets.map(checkSet => [checkSet.id, checkSet]),
        ),
        directory: (await storage.getItem('directory')) ?? [],
        lastUpdatedAt: await storage.getItem('last-updated-at'),
      });
    },
    /** Also restarts the listeners after an error. */
    startListening() {
      store.setState({ inboxErrorCode: null });
      INBOX_GROUPS.forEach(subscribeToGroup);
      replaceSubscription(
        'directory',
        backend.subscribeToDirectory(userId, receiveDirectory, reportError),
      );
    },
    stopListening() {
      unsubscribeByName.forEach(unsubscribe => unsubscribe());
      unsubscribeByName.clear();
    },
    loadNextPage(group) {
      const { limit } = store.getState().pages[group];
      updatePage(group, { limit: limit + PAGE_SIZES[group] });
      subscribeToGroup(group);
    },
    /** Keeps the set's work orders and history current until the returned function is called. */
    watchDetail(checkSetId) {
      const unsubscribes = [
        watchDetailList(
          checkSetId,
          'workOrders',
          backend.subscribeToWorkOrders,
        ),
        watchDetailList(
          checkSetId,
          'routeEvents',
          backend.subscribeToRouteEvents,
        ),
      ];
      return () => unsubscribes.forEach(unsubscribe => unsubscribe());
    },
  };
}
