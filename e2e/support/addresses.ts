/** The tests use three consecutive ports and a database of their own, beside a running `npm run dev`. */
const basePort = Number(process.env.E2E_BASE_PORT ?? 8180);

export const databaseName = `ariya_e2e_${basePort}`;

export const ports = {
  ARIYA_API_PORT: String(basePort),
  ARIYA_TOOLS_PORT: String(basePort + 1),
  ARIYA_PREVIEW_PORT: String(basePort + 2),
};

export const serverUrl = `http://127.0.0.1:${ports.ARIYA_API_PORT}`;
export const toolsUrl = `http://127.0.0.1:${ports.ARIYA_TOOLS_PORT}`;
export const previewUrl = `http://127.0.0.1:${ports.ARIYA_PREVIEW_PORT}`;
