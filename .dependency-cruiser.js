// Each list runs from the top layer to the bottom one. A layer may import itself and the layers after it.
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'providers',
  'stores|api|device|locales',
  'lib|constants',
];
const SERVER_LAYERS = [
  'cli',
  'moderation|ownership|account|attention|imports|legal-pages',
  'assistant',
  'rooms|network|messages|listings|library|training|study',
  'claims|members|blocks|reports|sources|directory|auth|users',
];

function createLayerRules(sourceDirectory, layers) {
  return layers.slice(1).map((layer, index) => ({
    name: `layers-point-downward: ${layer}`,
    severity: 'error',
    from: { path: `^${sourceDirectory}/(${layer})/`, pathNot: '\\.test\\.tsx?$' },
    to: { path: `^${sourceDirectory}/(${layers.slice(0, index + 1).join('|')})/` },
  }));
}

// Imports of types alone are not counted: they leave nothing in the build.
module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-dev-or-test-code-in-production',
      severity: 'error',
      from: { path: '^(index\\.tsx|(server/)?src/)', pathNot: '\\.test\\.tsx?$' },
      to: { path: '^(server/)?(dev|test|e2e|bench)/' },
    },
    { name: 'app-knows-only-openapi', severity: 'error', from: { path: '^src/' }, to: { path: '^server/' } },
    ...createLayerRules('src', APP_LAYERS),
    ...createLayerRules('server/src', SERVER_LAYERS),
  ],
  options: {
    exclude: { path: 'node_modules|^src/api/generated/' },
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
