/** The parser's own error is dropped, because it quotes `json`, which may hold credentials. */
export function parseJsonSetting(settingName, json) {
  try {
    return JSON.parse(json);
  } catch {
    throw new Error(`${settingName} is not valid JSON`);
  }
}

/** SECRET_SETTINGS is one Secret Manager secret: a JSON object of the settings that hold credentials. */
export function readDeploymentSettings({ SECRET_SETTINGS: secretJson = '{}', ...environment }) {
  return { ...environment, ...parseJsonSetting('SECRET_SETTINGS', secretJson) };
}
