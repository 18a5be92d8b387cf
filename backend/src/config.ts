export interface MetaConfig {
  appId: string;
  appSecret: string;
  configId: string;
  verifyToken: string;
  graphUrl: string;
  oauthUrl: string;
}

/** The operator's settings, checked. `main/settings.ts` reads them. */
export interface Config {
  host: string;
  port: number;
  publicUrl: string;
  /** The origins that the web app may be opened from. */
  webOrigins: string[];
  /** How many proxies stand in front of the server. */
  trustedProxies: number;
  dataDir: string;
  databaseUrl: string | null;
  secretKey: Buffer;
  isSignupOpen: boolean;
  defaultPlan: 'free' | 'pro';
  meta: MetaConfig | null;
  pushUrl: string;
  pushAccessToken: string | null;
  privateRepliesPerHour: number;
  publicRepliesPerHour: number;
  llm: { baseUrl: string; model: string; apiKey: string | null } | null;
  /** What lets the phone apps use this server's passkeys. */
  iosAppId: string | null;
  androidApp: { packageName: string; certSha256: string } | null;
  logLevel: string;
  /** Set in the demo only. */
  simulatorUrl: string | null;
}
