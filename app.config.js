// Sentry's plugin adds build steps that upload source maps and symbols, and they fail without credentials.
module.exports = ({ config }) => {
  if (!process.env.SENTRY_AUTH_TOKEN) return config;

  const sentryOptions = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };
  return { ...config, plugins: [...config.plugins, ["@sentry/react-native/expo", sentryOptions]] };
};
