import path from 'node:path';

import { loadProjectEnv } from '@expo/env';
import { type ExpoConfig, getConfig } from 'expo/config';

const rootDirectory = path.join(__dirname, '..');
loadProjectEnv(rootDirectory, { force: true, silent: true });

// Icons, plugins and permissions belong to the native build, which is made from the root project.
const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  getConfig(rootDirectory).exp;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};

export default config;
