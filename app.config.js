// Sentry's plugin adds build steps that upload source maps and symbols, and they fail without credentials.
module.exports = ({ config }) => {
  const { SENTRY_AUTH_TOKEN, SENTRY_ORG, SENTRY_PROJECT } = process.env;
  if (!SENTRY_AUTH_TOKEN) return config;

  const sentryPlugin = ["@sentry/react-native/expo", { organization: SENTRY_ORG, project: SENTRY_PROJECT }];
  return { ...config, plugins: [...config.plugins, sentryPlugin] };
};
