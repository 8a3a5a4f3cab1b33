const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const app = (layers) => `^apps/mobile/src/(${layers})/`;
const SERVER = '^apps/server/src';

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),

    forbid('packages-know-no-app', { path: '^packages/' }, { path: '^apps/' }),
    forbid(
      'apps-stand-apart',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'packages-share-only-the-domain',
      { path: '^packages/([^/]+)/' },
      { path: '^packages/', pathNot: '^packages/($1|domain)/' },
    ),
    forbid('packages-run-anywhere', { path: '^packages/' }, { dependencyTypes: ['core'] }),
    forbid(
      'the-domain-is-pure',
      { path: '^packages/domain/' },
      { pathNot: '^packages/domain/|node_modules/(valibot|@turf|libphonenumber-js)/' },
    ),

    forbid(
      'features-stand-apart',
      { path: '^apps/mobile/src/features/([^/]+)/' },
      { path: app('features|app'), pathNot: '^apps/mobile/src/features/$1/' },
    ),
    forbid('data-knows-no-screen', { path: app('data') }, { path: app('app|features|ui') }),
    forbid(
      'ui-knows-no-business',
      { path: app('ui') },
      { path: [app('app|features|data'), '^packages/api/'] },
    ),
    forbid('platform-comes-last', { path: app('platform') }, { path: app('app|features|data|ui') }),

    forbid(
      'infra-knows-no-module',
      { path: `${SERVER}/infra/` },
      { path: `${SERVER}/(modules|trial)/` },
    ),
    forbid('modules-know-no-trial', { path: `${SERVER}/modules/` }, { path: `${SERVER}/trial/` }),
    forbid(
      'modules-meet-at-their-index',
      { path: `${SERVER}/modules/([^/]+)/` },
      { path: `${SERVER}/modules/`, pathNot: `${SERVER}/modules/($1/|[^/]+/index\\.ts$)` },
    ),
    forbid(
      'modules-are-entered-by-their-index',
      { path: SERVER, pathNot: `${SERVER}/modules/` },
      { path: `${SERVER}/modules/[^/]+/`, pathNot: `${SERVER}/modules/[^/]+/index\\.ts$` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
