const LAYERS = ['navigation', 'screens', 'components', 'redux', 'services', 'utils'];
const TESTS = '\\.test\\.tsx?$|(^|/)testing/';
const ZOD_FREE =
  '^contract/(\\w+\\.rules|rules|calendar|errors|access|address|format|typeset|locale|names|typed|points|amounts|replyShapes)\\.ts$';
const rule = (name, from, to) => ({
  name,
  severity: 'error',
  from: { pathNot: TESTS, ...from },
  to,
});

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true }),
    {
      ...rule('no-cycles-of-server-folders', { path: '^server/' }, { circular: true }),
      scope: 'folder',
    },
    rule('no-unresolved', {}, { couldNotResolve: true }),
    ...LAYERS.slice(1).map((layer, index) =>
      rule(
        `${layer}-imports-only-downward`,
        { path: `^src/${layer}/` },
        { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
    rule(
      'features-keep-their-parts',
      { path: '^src/screens/([^/]+)/' },
      { path: '^src/screens/', pathNot: '^src/screens/$1/' },
    ),
    rule('app-never-imports-server', { path: '^(src/|web/|App)' }, { path: '^server/' }),
    rule('server-never-imports-app', { path: '^server/' }, { path: '^(src/|web/|App)' }),
    rule(
      'console-imports-only-the-contract',
      { path: '^console/.*\\.tsx?$' },
      { pathNot: '^(console|contract|node_modules)/' },
    ),
    rule('nothing-imports-the-console', { path: '^(src|web|server)/' }, { path: '^console/' }),
    rule(
      'contract-imports-nothing-of-ours',
      { path: '^contract/' },
      { pathNot: '^(contract|node_modules)/' },
    ),
    rule(
      'zod-stays-out-of-clients',
      { path: '^(src|console)/' },
      { path: '^contract/', pathNot: ZOD_FREE, dependencyTypesNot: ['type-only'] },
    ),
    rule('rules-use-no-zod', { path: ZOD_FREE }, { pathNot: ZOD_FREE }),
    rule(
      'source-never-imports-tests',
      { path: '^(src|console|server|contract)/' },
      { path: TESTS },
    ),
    rule(
      'server-needs-no-dev-package',
      { path: '^(server|contract)/', pathNot: `${TESTS}|drizzle\\.config` },
      { dependencyTypes: ['npm-dev', 'npm-no-pkg'], pathNot: '@types/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^server/.*\\.test\\.ts$|^server/testing/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main'],
    },
  },
};
