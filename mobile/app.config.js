const apiUrl = process.env.REPLY_AGENT_URL;
const appId = process.env.REPLY_AGENT_APP_ID ?? 'example.replyagent';
const projectId = process.env.EXPO_PROJECT_ID;
const googleServicesFile = process.env.GOOGLE_SERVICES_FILE;
const passkeyHost = apiUrl?.startsWith('https:') ? new URL(apiUrl).hostname : null;

module.exports = {
  name: 'Reply Agent',
  slug: 'reply-agent',
  version: '0.1.0',
  scheme: 'replyagent',
  icon: './public/icon-1024.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: passkeyHost ? [`webcredentials:${passkeyHost}`] : [],
  },
  android: {
    package: appId,
    googleServicesFile,
    allowBackup: false,
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './public/icon-192.png' },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    'expo-font',
    'expo-image',
    'expo-notifications',
  ],
  extra: { apiUrl, ...(projectId && { eas: { projectId } }) },
};
