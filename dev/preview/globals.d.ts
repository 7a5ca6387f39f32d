/// <reference types="vite/client" />

/** Defined in vite.config.mts. */
declare const API_BASE_URL: string;
