const SOURCE = '^apps/mobile/src';
const TEST_FILE = '\\.test\\.tsx?$';

/** The layers that each layer of the app may import, besides itself. */
const ALLOWED_LAYERS = {
  domain: [],
  i18n: ['domain'],
  services: ['domain'],
  stores: ['domain'],
  data: ['domain', 'services'],
  application: ['data', 'domain', 'i18n', 'services', 'stores'],
  hooks: ['application', 'domain', 'services', 'stores'],
  components: ['application', 'domain', 'hooks', 'i18n'],
  screens: ['application', 'components', 'domain', 'hooks', 'i18n', 'navigation', 'services'],
  navigation: ['domain', 'hooks', 'screens'],
};

const layerRules = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  name: `${layer}-layer`,
  from: { path: `${SOURCE}/${layer}/`, pathNot: TEST_FILE },
  to: { path: SOURCE, pathNot: `${SOURCE}/(${[layer, ...allowedLayers].join('|')})/` },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycle', from: {}, to: { circular: true } },
  {
    name: 'no-unresolved-alias',
    from: {},
    to: { couldNotResolve: true, path: '^@(/|dev/|test/|pipstep/)' },
  },
  {
    name: 'independent-screens',
    from: { path: `${SOURCE}/screens/([^/]+)/` },
    to: { path: `${SOURCE}/screens/`, pathNot: `${SOURCE}/screens/$1/` },
  },
  {
    name: 'no-dev-code-in-production',
    from: { path: '^(apps|packages)/', pathNot: [TEST_FILE, '/test/'] },
    to: { path: ['^(dev|e2e|tools)/', '^(apps|packages)/.*/test/'] },
  },
  { name: 'packages-independent-of-app', from: { path: '^packages/' }, to: { path: '^apps/' } },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/mobile/(dist|ios|android|\\.expo)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
