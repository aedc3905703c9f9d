declare namespace NodeJS {
  interface ProcessEnv {
    /** Expo inlines it into the bundle. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
