/** A store that gives scripted answers after a delay. `confirm` reports a purchase made later. */
export function fakeBilling({ online = true, purchase = "failed", restore = "failed" } = {}) {
  const later = (answer) =>
    jest.fn(() => new Promise((resolve) => setTimeout(resolve, 20, answer)));
  const watchers = new Set();
  return {
    isAvailable: later(online),
    price: later(null),
    purchase: later(purchase),
    restore: later(restore),
    watch(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    confirm: (token) => watchers.forEach((watcher) => watcher(token)),
  };
}
