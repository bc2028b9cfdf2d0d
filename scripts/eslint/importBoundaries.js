/** The directories that `createCore` and the operations use. They also run under plain Node. */
const CORE_DIRECTORIES = [
  'backup',
  'database',
  'domain',
  'import',
  'operations',
  'reports',
  'services',
  'stores',
  'tracking',
];
const SHARED_UI_DIRECTORIES = ['components', 'hooks', 'theme'];

const REACT_PACKAGES = {
  regex: '^(@?react|@?expo|mobx-react|lucide|@shopify)',
  message: 'This directory also runs under plain Node.',
};
const EXPO_SERVICE_PACKAGES = {
  regex: '^(expo-(?!font$|status-bar$)|@expo/ui)',
  message: 'Only src/device imports Expo service modules. Use an interface in src/services.',
};
const RXDB_PACKAGES = { regex: '^rxdb', message: 'Only src/database imports RxDB.' };
const STATE_PACKAGES = { regex: '^(rxjs|mobx)', message: 'src/domain has only pure functions.' };
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>. The barrel bundles every icon.',
};
const DATE_BARREL = {
  regex: '^date-fns$',
  message: 'Import date-fns/<name>. The barrel evaluates every function at launch.',
};

/** A later call replaces an earlier one for the files that both match. */
function forbidPackages(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [ICON_BARREL, DATE_BARREL, ...patterns] }],
    },
  };
}

const getPaths = (directories) => directories.map((directory) => `src/${directory}`);

const DIRECTORY_ZONES = [
  { target: ['index.ts', 'src'], from: ['dev', 'plugins', 'scripts', 'test'] },
  { target: 'src/domain', from: 'src', except: ['./domain', './services'] },
  { target: 'src/services', from: 'src', except: ['./domain', './services'] },
  { target: 'src/database', from: 'src', except: ['./database', './domain', './services'] },
  { target: 'src/theme', from: 'src', except: ['./theme'] },
  { target: getPaths(CORE_DIRECTORIES), from: getPaths([...SHARED_UI_DIRECTORIES, 'screens']) },
  { target: getPaths([...SHARED_UI_DIRECTORIES, 'device']), from: 'src/screens' },
  {
    target: getPaths([...CORE_DIRECTORIES, ...SHARED_UI_DIRECTORIES, 'app', 'screens']),
    from: 'src/device',
  },
];

exports.importBoundaries = [
  {
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': ['error', { zones: DIRECTORY_ZONES }],
    },
  },
  forbidPackages(['src/**'], [EXPO_SERVICE_PACKAGES, RXDB_PACKAGES]),
  forbidPackages(
    [`src/{${CORE_DIRECTORIES.join()}}/**`, 'src/app/{AppRuntime,Core,createCore,startRuntime}.ts'],
    [REACT_PACKAGES, RXDB_PACKAGES],
  ),
  forbidPackages(['src/domain/**'], [REACT_PACKAGES, RXDB_PACKAGES, STATE_PACKAGES]),
  forbidPackages(
    ['src/services/**'],
    [{ ...REACT_PACKAGES, allowTypeImports: true }, RXDB_PACKAGES],
  ),
  forbidPackages(['src/database/**'], [REACT_PACKAGES]),
  forbidPackages(['src/device/**'], [RXDB_PACKAGES]),
];
