const userInterface = '^src/(components|navigation|screens)/';

module.exports = {
  forbidden: [
    {name: 'no-cycle', from: {}, to: {circular: true}},
    {
      name: 'data-imports-no-ui',
      from: {path: '^src/(api|constants|db|device|sync|utils)/'},
      to: {path: userInterface, reachable: true},
    },
    {name: 'db-imports-no-sync', from: {path: '^src/db/'}, to: {path: '^src/sync/'}},
    {
      name: 'shared-code-imports-no-screen',
      from: {path: '^src/(components|context)/'},
      to: {path: '^src/screens/'},
    },
  ].map(rule => ({...rule, severity: 'error'})),
  options: {
    includeOnly: '^src/',
    exclude: '\\.test\\.tsx?$',
    // A type-only import counts too.
    tsPreCompilationDeps: true,
  },
};
