const TEST_PATH = '(\\.test\\.tsx?$|/test/)';

function forbidImport(name, fromPath, toPath) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: TEST_PATH }, to: { path: toPath } };
}

module.exports = {
  forbidden: [
    forbidImport('domain-imports-no-workspace', '^domain/', '^(app|admin|server|dev)/'),
    forbidImport('workspaces-share-only-domain', '^(app|admin|server)/', '^(?!$1/)(app|admin|server)/'),
    forbidImport('production-does-not-import-dev', '^(app|admin|server|domain)/', '^(dev|e2e|bench)/'),
    forbidImport('routes-call-controllers', '^server/src/routes/', '^server/src/models/'),
    forbidImport(
      'controllers-know-no-http',
      '^server/src/controllers/',
      '^server/src/(routes|middleware)/|node_modules/(@types/)?express/',
    ),
    forbidImport(
      'models-hold-only-sql',
      '^server/src/models/',
      '^server/src/(routes|controllers|middleware)/',
    ),
    forbidImport(
      'components-know-no-api-or-navigation',
      '^app/src/components/',
      '^app/src/(api|navigation|state)/|node_modules/@react-navigation/',
    ),
    forbidImport(
      'only-the-entry-point-imports-the-shell',
      '^app/src/(?!shell/|App\\.tsx)',
      '^app/src/shell/',
    ),
    forbidImport('only-the-shell-imports-screens', '^app/src/(?!shell/|screens/)', '^app/src/screens/'),
    forbidImport('screen-areas-are-independent', '^app/src/screens/([^/]+)/', '^app/src/screens/(?!$1/)'),
    forbidImport(
      'lower-layers-import-no-feature',
      '^app/src/(?!shell/|screens/|features/)',
      '^app/src/features/',
    ),
    forbidImport('contexts-import-no-component', '^app/src/context/', '^app/src/components/'),
    forbidImport(
      'admin-pages-are-independent',
      '^admin/src/pages/([^/]+)/',
      '^admin/src/(shell/|pages/(?!$1/))',
    ),
    forbidImport(
      'admin-shared-code-imports-no-page',
      '^admin/src/(components|lib)/',
      '^admin/src/(pages|shell)/',
    ),
    {
      name: 'domain-has-no-io',
      severity: 'error',
      from: { path: '^domain/', pathNot: TEST_PATH },
      to: { dependencyTypes: ['core'] },
    },
    { name: 'no-circular', severity: 'error', from: {}, to: { circular: true } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(app|admin|server|dev)/(dist|public|\\.expo|\\.data)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
