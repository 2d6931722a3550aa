// Compiles the iOS and Android bundles to Hermes bytecode and fails when they hold development code.
import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|server|web)\/|node_modules\/(react-native-web|maplibre-gl)\//;
const EXPO_CLI_FILE = path.join(import.meta.dirname, '../node_modules/expo/bin/cli');

function exportBundles(outputDirectory) {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [EXPO_CLI_FILE, 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        REDLANE_API_URL: 'https://redlane.example/api',
        ...process.env,
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
    },
  );
}

function checkBundle(outputDirectory, platform) {
  const [bundleFile] = globSync(`${outputDirectory}/**/${platform}/*.hbc`);
  if (!bundleFile) throw new Error(`Expected a Hermes bundle for ${platform} in ${outputDirectory}`);

  const { sources } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'));
  if (!sources.some((source) => /^\/?src\/App\.js$/.test(source))) {
    throw new Error(`Expected src/App.js among the sources of the ${platform} bundle`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, ${(statSync(bundleFile).size / 1e6).toFixed(2)} MB`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'redlane-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
