import { readDeploymentSettings } from '../../functions/settings.js';

test('the keys of SECRET_SETTINGS are added to the environment variables', () => {
  const environment = { APP_ID: 'app.zecchino', SECRET_SETTINGS: '{"SMTP_URL":"secret"}' };

  expect(readDeploymentSettings(environment)).toEqual({
    APP_ID: 'app.zecchino',
    SMTP_URL: 'secret',
  });
});

test('SECRET_SETTINGS may be absent, as it is while the Firebase CLI lists the functions', () => {
  expect(readDeploymentSettings({})).toEqual({});
});

test('the error for a malformed SECRET_SETTINGS does not quote it', () => {
  expect(() => readDeploymentSettings({ SECRET_SETTINGS: 'secret' })).toThrow(
    new Error('SECRET_SETTINGS is not valid JSON'),
  );
});
