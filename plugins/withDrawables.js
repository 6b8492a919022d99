/** Copies the notification and launcher shortcut icons into the Android project. */
const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const SOURCE_DIRECTORY = path.join(__dirname, 'drawables');

async function copyDrawables(config) {
  const { projectRoot } = config.modRequest;
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  await fs.cp(SOURCE_DIRECTORY, path.join(resourceDirectory, 'drawable'), { recursive: true });
  return config;
}

module.exports = function withDrawables(config) {
  return withDangerousMod(config, ['android', copyDrawables]);
};
