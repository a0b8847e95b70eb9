/** Returns `members` extended with every other name, each of which is `defaultMethod`. */
export function createStub(members, defaultMethod = () => {}) {
  return new Proxy(members, {
    get: (target, name) => (name in target ? target[name] : defaultMethod),
  });
}
