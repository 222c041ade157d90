// Expo types an unknown variable as `any`, so each one that the app or its tools read is declared here.
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    PORT?: string;
    APP_PORT?: string;
    DEV_DATA_DIRECTORY?: string;
    E2E_PORT?: string;
    E2E_WORKER_COUNT?: string;
    TEST_PARALLEL_INDEX?: string;
    CHROMIUM_PATH?: string;
  }
}
